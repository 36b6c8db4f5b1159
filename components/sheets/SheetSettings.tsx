export function SheetSettings(): null {
  return null;
}
