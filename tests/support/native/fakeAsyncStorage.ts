/** The part of an AsyncStorage database that the native adapters use, in memory. */
export function createAsyncStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
    clear: async () => values.clear(),
  };
}
