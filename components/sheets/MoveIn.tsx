export function MoveIn(): null {
  return null;
}
