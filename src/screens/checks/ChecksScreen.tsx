export function ChecksScreen(): null {
  return null;
}
