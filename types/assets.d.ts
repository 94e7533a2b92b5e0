// Metro resolves an imported asset file to its numeric registry id.
declare module '*.wav' {
  const assetId: number
  export default assetId
}
