export function splitIntoChunks<Element>(elements: readonly Element[], chunkSize: number): Element[][] {
  const chunks: Element[][] = [];
  for (let startIndex = 0; startIndex < elements.length; startIndex += chunkSize) {
    chunks.push(elements.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}
