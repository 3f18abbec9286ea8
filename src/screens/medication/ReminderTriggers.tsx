export function ReminderTriggers(): null {
  return null;
}
