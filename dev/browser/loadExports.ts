import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Loads each `AREA${suffix}` module of `directory`, and returns the items of its array `exportName`. */
export function loadExports<Item>(
  directory: string,
  suffix: string,
  exportName: string,
): { area: string; item: Item }[] {
  const fileNames = readdirSync(directory).filter(fileName => fileName.endsWith(suffix));
  return fileNames.sort().flatMap(fileName => {
    const items: unknown = require(path.join(directory, fileName))[exportName];
    if (!Array.isArray(items)) {
      throw new Error(`fileName=${fileName} must export an array named ${exportName}`);
    }
    return items.map((item: Item) => ({ area: fileName.slice(0, -suffix.length), item }));
  });
}
