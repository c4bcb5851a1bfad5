declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

/** Browser only, where Metro resolves an asset to its URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
