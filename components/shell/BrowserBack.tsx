/** On a phone, React Navigation and Paper listen to Back themselves. */
export function BrowserBack(): null {
  return null;
}
