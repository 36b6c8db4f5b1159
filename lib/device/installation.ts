/** Nothing carries a browser's ledger to another machine, so there is nothing to tell apart. */
export async function installationId(): Promise<string | null> {
  return null;
}
