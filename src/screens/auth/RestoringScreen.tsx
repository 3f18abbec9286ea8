export function RestoringScreen(): null {
  return null;
}
