// Metro resolves an imported model file to a module that `Asset.fromModule` accepts.
declare module '*.tflite' {
  const assetModule: number
  export default assetModule
}

declare module '*.data' {
  const assetModule: number
  export default assetModule
}
