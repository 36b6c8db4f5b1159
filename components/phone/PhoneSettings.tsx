export function PhoneSettings(): null {
  return null;
}
