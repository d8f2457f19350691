declare module '*.wav' {
  /** Metro's id of the asset. */
  const asset: number;
  export default asset;
}
