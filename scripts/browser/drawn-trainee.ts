import type { Page } from '@playwright/test'

/** A figure that both pose models take for a person who lies on their back, seen from the side. */
export const drawTrainee = (torsoDegrees: number, frameRotationDegrees = 0): string => `
<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" stroke-linecap="round" stroke-linejoin="round">
  <g transform="rotate(${frameRotationDegrees} 320 240)">
    <path d="M0 0h640v480H0z" fill="#d8d4cc"/>
    <path d="M0 360h640v120H0z" fill="#a98f70"/>
    <path d="M320 345l-75-95-70 98" fill="none" stroke="#18202f" stroke-width="42"/>
    <path d="M320 350l-88-88-72 96" fill="none" stroke="#2c3b58" stroke-width="44"/>
    <path d="M165 366l-45 6" stroke="#eee" stroke-width="26"/>
    <g transform="translate(320 348) rotate(${90 - torsoDegrees})">
      <path d="M0-150v-36" stroke="#c48c68" stroke-width="24"/>
      <path d="M-16-14h32l4-126h-42z" fill="#b33" stroke="#b33" stroke-width="26"/>
      <ellipse cx="3" cy="-214" rx="31" ry="33" fill="#32231a"/>
      <ellipse cx="-6" cy="-202" rx="25" ry="30" fill="#d9a47e"/>
      <path d="M-25-209h5M-6-209h6" stroke="#221" stroke-width="4"/>
      <path d="M-17-196h6M-20-185q8 4 16 0" fill="none" stroke="#944" stroke-width="3"/>
      <path d="M6-132l-16 70-38 60" fill="none" stroke="#d09a74" stroke-width="23"/>
    </g>
  </g>
</svg>`

/** One JPEG for each SVG document. Concatenated, they form an MJPEG video. */
export const renderJpegFrames = async (page: Page, svgDocuments: string[]): Promise<Buffer[]> => {
  const dataUrls = await page.evaluate(
    documents =>
      Promise.all(
        documents.map(async svg => {
          const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` })
          await image.decode()
          const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height })
          canvas.getContext('2d')?.drawImage(image, 0, 0)
          return canvas.toDataURL('image/jpeg')
        })
      ),
    svgDocuments
  )
  return dataUrls.map(dataUrl => Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'))
}
