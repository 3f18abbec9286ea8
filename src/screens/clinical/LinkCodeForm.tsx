import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { normalizeLinkCode } from '../../../server/src/domain/linkCodes';
import type { Profile } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { LinkCodeField } from '../../components/LinkCodeField';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useForm } from '../../hooks/forms/useForm';
import { useMessages } from '../../hooks/forms/useMessages';
import { useSaveProfile } from '../../hooks/records/useProfiles';
import { useServices } from '../../hooks/useServices';
import { createNormalizedText } from '../../lib/forms/normalizedText';

const linkCodeFormSchema = z.object({
  code: createNormalizedText(normalizeLinkCode, 'unknownLinkCode'),
});

export function LinkCodeForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['clinical', 'common']);
  const { haptics } = useServices();
  const { describeRateLimit } = useMessages();
  const showError = useShowError();
  const saveProfile = useSaveProfile();

  /** Resolves with the reason for a refusal, or `null` once the code is saved. */
  async function saveCode(code: string): Promise<string | null> {
    // The form shows only while the saved code is revoked, and the server accepts an unchanged code.
    if (code === profile.clinicalLinkCode) return t('common:issues.unknownLinkCode');
    const draft = { ...profile, clinicalLinkCode: code };
    const outcome = await saveProfile.mutateAsync({ draft, previous: profile });
    if (outcome.status === 'invalid') return t('common:issues.unknownLinkCode');
    if (outcome.status === 'rateLimited') return describeRateLimit(outcome.retryAfterSeconds);
    return outcome.status === 'offline' ? t('link.offline') : null;
  }

  const form = useForm({
    initialValues: { code: '' },
    schema: linkCodeFormSchema,
    async onSubmit({ code }): Promise<void> {
      try {
        const refusal = await saveCode(code);
        haptics.playFeedback(refusal === null ? 'success' : 'error');
        if (refusal === null) showToast({ message: t('link.linked') });
        else form.setError('code', refusal);
      } catch (error) {
        showError(error);
      }
    },
  });

  return (
    <>
      <LinkCodeField
        label={t('link.label', { name: profile.name })}
        value={form.values.code}
        error={form.getError('code')}
        onChangeText={(text) => form.setValue('code', text)}
        onSubmitEditing={form.submit}
        returnKeyType="done"
      />
      <Button
        icon={Link}
        label={t('link.submit')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
