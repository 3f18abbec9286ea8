import { validateRequiredText, type FieldIssue } from './issues.ts';
import type { LocalDate, Profile } from './records.ts';

export const MAX_PROFILE_NAME_LENGTH = 40;

export function validateProfile(
  profile: Pick<Profile, 'name' | 'birthDate' | 'isSelf' | 'relation'>,
  today: LocalDate,
): FieldIssue[] {
  const issues = validateRequiredText('name', profile.name, MAX_PROFILE_NAME_LENGTH);
  if (profile.birthDate !== null && profile.birthDate > today) {
    issues.push({ field: 'birthDate', code: 'inFuture' });
  }
  if (profile.isSelf !== (profile.relation === 'self')) {
    issues.push({ field: 'relation', code: 'invalid' });
  }
  return issues;
}
