declare module 'wawoff2' {
  export function decompress(woff2Data: Uint8Array): Promise<Uint8Array>;
}
