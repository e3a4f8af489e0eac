/**
 * AsyncStorage in memory. `intercept(operation, key)` runs before each row is touched, and may
 * throw or wait, so that a batch can fail or stop halfway.
 */
function createMemoryStorage(rows = new Map()) {
  const storage = { rows, intercept: () => {} };
  async function eachRow(operation, keys, act) {
    const results = [];
    for (const [at, key] of keys.entries()) {
      await storage.intercept(operation, key);
      results.push(act(key, at));
    }
    return results;
  }
  return Object.assign(storage, {
    getAllKeys: async () => (await eachRow('list', [''], () => [...rows.keys()]))[0],
    getItem: async (key) => (await storage.multiGet([key]))[0][1],
    multiGet: (keys) => eachRow('read', keys, (key) => [key, rows.get(key) ?? null]),
    multiSet: (pairs) =>
      eachRow(
        'write',
        pairs.map(([key]) => key),
        (key, at) => rows.set(key, pairs[at][1]),
      ),
    multiRemove: (keys) => eachRow('remove', keys, (key) => rows.delete(key)),
  });
}

module.exports = { createMemoryStorage };
