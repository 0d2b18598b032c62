/** Whether the browser promises to keep this site's data when space runs low. */
export function askForDurableStorage(): Promise<boolean> {
  return navigator.storage.persist();
}
