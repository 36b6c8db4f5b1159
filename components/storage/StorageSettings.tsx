export function StorageSettings(): null {
  return null;
}
