export function BrowserBack(): null {
  return null;
}
