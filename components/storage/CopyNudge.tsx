export function CopyNudge(): null {
  return null;
}
