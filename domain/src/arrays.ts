export function splitIntoChunks<Element>(elements: readonly Element[], chunkSize: number): Element[][] {
  const chunks: Element[][] = [];
  for (let startIndex = 0; startIndex < elements.length; startIndex += chunkSize) {
    chunks.push(elements.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}

/** Stands in for `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupByKey<Element, Key>(
  elements: readonly Element[],
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const group = groups.get(getKey(element)) ?? [];
    group.push(element);
    groups.set(getKey(element), group);
  }
  return groups;
}
