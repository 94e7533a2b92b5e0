export const FAULT_MODES = ['none', 'denied', 'failing', 'slow', 'hanging'] as const

export type FaultMode = (typeof FAULT_MODES)[number]

export type FaultControls = {
  setFaultMode: (mode: FaultMode) => void
  getFaultMode: () => FaultMode
}

type FaultInjector = {
  controls: FaultControls
  /** Runs a call that needs no permission, so the `denied` mode does not affect it. */
  runCall: <Result>(operation: () => Result) => Promise<Result>
  /** Runs a call that needs permission, so the `denied` mode rejects it. */
  runProtectedCall: <Result>(operation: () => Result) => Promise<Result>
}

export const SLOW_DELAY_MS = 3000

export const createFaultInjector = (serviceName: string): FaultInjector => {
  let faultMode: FaultMode = 'none'
  const createFault = (): Error => new Error(`${serviceName} rejected the call: faultMode is '${faultMode}'`)

  const runCall: FaultInjector['runCall'] = async operation => {
    if (faultMode === 'failing') throw createFault()
    if (faultMode === 'hanging') await new Promise(() => {})
    if (faultMode === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS))
    return operation()
  }

  return {
    controls: {
      setFaultMode: mode => {
        faultMode = mode
      },
      getFaultMode: () => faultMode,
    },
    runCall,
    runProtectedCall: operation => (faultMode === 'denied' ? Promise.reject(createFault()) : runCall(operation)),
  }
}
