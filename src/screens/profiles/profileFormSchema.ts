import { z } from 'zod';

import { validateRequiredText } from '../../../server/src/domain/issues';
import { normalizeLinkCode } from '../../../server/src/domain/linkCodes';
import { MAX_PROFILE_NAME_LENGTH, validateProfile } from '../../../server/src/domain/profiles';
import { RELATIONS, SEXES, type LocalDate, type Profile } from '../../../server/src/domain/records';
import { addFieldIssues } from '../../lib/forms/zodIssues';

export const selfNameFormSchema = z
  .object({ name: z.string().trim() })
  .superRefine(({ name }, context) =>
    addFieldIssues(context, validateRequiredText('name', name, MAX_PROFILE_NAME_LENGTH)),
  );

const profileFieldsSchema = z.object({
  name: z.string().trim(),
  relation: z.enum(RELATIONS),
  birthDate: z.string().nullable(),
  sex: z.enum(SEXES),
  clinicalLinkCode: z.string().trim(),
  hasConsent: z.boolean(),
});

export type ProfileFormValues = z.input<typeof profileFieldsSchema>;
export type ProfileFields = Pick<
  Profile,
  'name' | 'relation' | 'birthDate' | 'sex' | 'clinicalLinkCode'
>;

export function getProfileFormValues(profile: Profile | undefined): ProfileFormValues {
  return {
    name: profile?.name ?? '',
    relation: profile?.relation ?? 'parent',
    birthDate: profile?.birthDate ?? null,
    sex: profile?.sex ?? 'unset',
    clinicalLinkCode: profile?.clinicalLinkCode ?? '',
    hasConsent: profile !== undefined,
  };
}

export function createProfileFormSchema(
  isSelf: boolean,
  today: LocalDate,
): z.ZodType<ProfileFields, ProfileFormValues> {
  return profileFieldsSchema.transform(({ hasConsent, ...values }, context) => {
    const clinicalLinkCode = normalizeLinkCode(values.clinicalLinkCode);
    const issues = validateProfile({ ...values, isSelf }, today);
    if (values.clinicalLinkCode !== '' && clinicalLinkCode === null) {
      issues.push({ field: 'clinicalLinkCode', code: 'unknownLinkCode' });
    }
    if (!hasConsent) issues.push({ field: 'hasConsent', code: 'required' });
    addFieldIssues(context, issues);
    return { ...values, clinicalLinkCode };
  });
}
