// Metro turns each of these into an asset reference.
declare module '*.html' {
  const asset: number;
  export default asset;
}
declare module '*.tflite' {
  const asset: number;
  export default asset;
}
declare module '*.wasm' {
  const asset: number;
  export default asset;
}
declare module '*.mp4' {
  const asset: number;
  export default asset;
}
