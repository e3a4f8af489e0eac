export async function openSystemSettings() {
  throw new Error('A page cannot open the browser’s settings');
}
