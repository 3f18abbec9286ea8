import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { formatTimestamp } from '../../../server/src/domain/dates';
import type { Profile } from '../../../server/src/domain/records';
import { showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useForm, type Form } from '../../hooks/forms/useForm';
import { useMessages } from '../../hooks/forms/useMessages';
import { useSaveProfile, useSetActiveProfile } from '../../hooks/records/useProfiles';
import { useRejectionIssues } from '../../hooks/session/useSyncStatus';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import {
  createProfileFormSchema,
  getProfileFormValues,
  type ProfileFields,
  type ProfileFormValues,
} from './profileFormSchema';

export function useProfileForm(profile: Profile | undefined): {
  form: Form<ProfileFormValues>;
  closeForm(): void;
} {
  const { t } = useTranslation(['profiles', 'common']);
  const { clock, haptics } = useServices();
  const { describeIssue, describeRateLimit } = useMessages();
  const showError = useShowError();
  const saveProfile = useSaveProfile();
  const setActiveProfile = useSetActiveProfile();
  const [identity] = useState(
    () =>
      profile ?? {
        id: createUuid(),
        isSelf: false,
        healthStoreLinked: false,
        createdAt: formatTimestamp(clock.getTime()),
      },
  );
  const initialIssues = useRejectionIssues('profiles', identity.id);

  async function saveFields(fields: ProfileFields): Promise<void> {
    const outcome = await saveProfile.mutateAsync({
      draft: { ...identity, ...fields },
      previous: profile ?? null,
    });
    switch (outcome.status) {
      case 'invalid':
        return form.setError('clinicalLinkCode', outcome.issues.map(describeIssue).join(' '));
      case 'rateLimited':
        return form.setError('clinicalLinkCode', describeRateLimit(outcome.retryAfterSeconds));
      case 'offline':
        return form.setError('clinicalLinkCode', t('form.linkCodeOffline'));
      case 'saved':
        if (!profile) setActiveProfile(identity.id).catch(showError);
        haptics.playFeedback('success');
        showToast({
          message: profile ? t('common:feedback.saved') : t('form.added', { name: fields.name }),
        });
        return closeForm();
    }
  }

  const form = useForm({
    initialValues: getProfileFormValues(profile),
    initialIssues,
    schema: createProfileFormSchema(identity.isSelf, useToday()),
    onSubmit: (fields): Promise<void> => saveFields(fields).catch(showError),
  });
  const closeForm = useDiscardGuard(form.isEdited);
  return { form, closeForm };
}
