// Hermes has TextEncoder, but React Native's typings omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const MAX_FILE_NAME_BYTES = 255;

/** Returns `fileName` as one path segment that both platforms' file systems accept. */
export function toSafeFileName(fileName: string): string {
  const segment = fileName.replace(/[/\\:\0]|^\.|^$/g, '_');
  const extension = /\.\w{1,8}$/.exec(segment)?.[0] ?? '';
  const stemCharacters = Array.from(segment.slice(0, segment.length - extension.length));
  const encoder = new TextEncoder();
  while (encoder.encode(stemCharacters.join('') + extension).length > MAX_FILE_NAME_BYTES) {
    stemCharacters.pop();
  }
  return stemCharacters.join('') + extension;
}
