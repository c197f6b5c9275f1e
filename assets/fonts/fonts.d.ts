declare module '*.ttf' {
  /** An asset number on phones, and a URL on the web. */
  const source: number | string;
  export default source;
}
