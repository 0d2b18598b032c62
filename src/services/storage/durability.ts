/** A phone never evicts an app's documents. */
export async function askForDurableStorage(): Promise<boolean> {
  return true;
}
