/** Suspends the next call of `service[method]` until `resumeCall`, either before or after it takes effect. */
export const suspendNextCall = <Method extends string>(
  service: Record<NoInfer<Method>, (...args: never[]) => Promise<unknown>>,
  method: Method,
  stage: 'beforeEffect' | 'afterEffect' = 'beforeEffect'
) => {
  const original = service[method]
  let resumeCall = () => {}
  const resumed = new Promise<void>(resolve => (resumeCall = resolve))
  const suspended = new Promise<void>(resolve => {
    service[method] = async (...args) => {
      service[method] = original
      const result = stage === 'afterEffect' ? original(...args) : undefined
      await result
      resolve()
      await resumed
      return result ?? original(...args)
    }
  })
  return { suspended, resumeCall }
}
