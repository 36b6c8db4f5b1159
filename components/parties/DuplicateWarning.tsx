export function DuplicateWarning(_props: {
  name: string;
  phone: string;
  exceptId: string;
  onOpen(partyId: string): void;
}): null {
  return null;
}
