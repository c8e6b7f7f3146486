// Metro turns each of these into a module number on phones and a URL on web.
declare module '*.wasm' {
  const asset: number | string;
  export default asset;
}

declare module '*.css';
