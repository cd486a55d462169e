import type { KeyValueStorage } from '../../platform/device';

/** The version of every stored value. A change to a stored shape raises it and adds a migration. */
const SCHEMA_VERSION = 1;

function serializeValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns undefined for a value that is missing, corrupt or of another schema version. */
export function parseValue<Data>(text: string | null | undefined): Data | undefined {
  try {
    const { schemaVersion, data } = JSON.parse(text ?? '{}') as { schemaVersion?: number; data?: Data };
    return schemaVersion === SCHEMA_VERSION ? data : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the values in the order of `keys`. */
export async function readValues<Data>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<(Data | undefined)[]> {
  const textByKey = keys.length > 0 ? await storage.getMany(keys) : {};
  return keys.map(key => parseValue<Data>(textByKey[key]));
}

export async function readValue<Data>(storage: KeyValueStorage, key: string): Promise<Data | undefined> {
  const [value] = await readValues<Data>(storage, [key]);
  return value;
}

/** Returns the unparsed values of every key that starts with `keyPrefix`, as one text. */
export async function readStoredText(storage: KeyValueStorage, keyPrefix: string): Promise<string> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  return keys.length > 0 ? Object.values(await storage.getMany(keys)).join() : '';
}

/** Writes all values or none. Resolves false when the storage refuses, as it does when the phone is full. */
export async function writeValues(
  storage: KeyValueStorage,
  valuesByKey: Record<string, unknown>,
): Promise<boolean> {
  const entries = Object.entries(valuesByKey).map(([key, value]) => [key, serializeValue(value)]);
  try {
    await storage.setMany(Object.fromEntries(entries));
    return true;
  } catch {
    return false;
  }
}

/** Resolves false when the storage refuses. */
export async function removeValues(storage: KeyValueStorage, keys: string[]): Promise<boolean> {
  try {
    await storage.removeMany(keys);
    return true;
  } catch {
    return false;
  }
}

export async function removeMatchingValues(
  storage: KeyValueStorage,
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(isMatch);
  if (keys.length > 0) {
    await removeValues(storage, keys);
  }
}
