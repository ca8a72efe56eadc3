declare module '*.tflite' {
  /** Metro's id for a bundled asset. */
  const asset: number;
  export default asset;
}
