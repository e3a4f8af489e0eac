/** Rows as [key, text]. One row that the device cannot read fails a whole batch, but must not hide the others. */
export async function readRows(storage, keys) {
  try {
    return await storage.multiGet(keys);
  } catch (error) {
    const reads = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    if (reads.every((read) => read.status === 'rejected')) throw error;
    return keys.map((key, at) => [key, reads[at].value]);
  }
}
