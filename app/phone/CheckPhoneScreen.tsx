export function CheckPhoneScreen(): null {
  return null;
}
