export function HealthAccessBanner(): null {
  return null;
}
