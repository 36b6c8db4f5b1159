export function RecoverySheetScreen(): null {
  return null;
}
