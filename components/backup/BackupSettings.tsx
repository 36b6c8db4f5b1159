export function BackupSettings(): null {
  return null;
}
