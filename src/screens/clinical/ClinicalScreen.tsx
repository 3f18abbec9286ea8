export function ClinicalScreen(): null {
  return null;
}
