/** A page cannot reach its browser's caches. */
export async function clearSecretsFromCaches(): Promise<void> {}
