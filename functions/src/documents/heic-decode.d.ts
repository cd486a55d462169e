declare module 'heic-decode' {
  interface ImageSize {
    width: number;
    height: number;
  }

  interface HeicImage extends ImageSize {
    /** Resolves RGBA pixels. */
    decode(): Promise<ImageSize & { data: Uint8ClampedArray }>;
  }

  const decodeHeic: {
    all(input: { buffer: Uint8Array }): Promise<[HeicImage, ...HeicImage[]] & { dispose(): void }>;
  };
  export default decodeHeic;
}
