export function HealthSyncChip(): null {
  return null;
}
