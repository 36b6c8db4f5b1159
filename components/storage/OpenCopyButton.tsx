export function OpenCopyButton(): null {
  return null;
}
