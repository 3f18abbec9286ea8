import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useMessages } from '../../hooks/forms/useMessages';
import { useProfiles } from '../../hooks/records/useProfiles';
import { useDiscardRejected } from '../../hooks/store/useRecordMutations';
import { getProfileId } from '../../lib/storage/records/recordLocations';
import type { RejectedRecord } from '../../lib/storage/types';
import { useRejectedRecordDetails } from './useRejectedRecordDetails';

export function RejectedRecordCard({ rejected }: { rejected: RejectedRecord }): ReactElement {
  const { resource, record, issues, discardRemovesChildren } = rejected;
  const { t } = useTranslation(['settings', 'common']);
  const { describeIssue } = useMessages();
  const confirm = useConfirm();
  const showError = useShowError();
  const discardRejected = useDiscardRejected();
  const { description, openForm } = useRejectedRecordDetails(rejected);
  const profile = useProfiles().data?.find(({ id }) => id === getProfileId(record));

  async function confirmDiscard(): Promise<void> {
    const parentScope = resource === 'profiles' ? 'profile' : 'medication';
    const scope = discardRemovesChildren ? parentScope : 'change';
    const isConfirmed = await confirm({
      title: t(`sync.discardDialogs.${scope}.title`),
      message: t(`sync.discardDialogs.${scope}.message`),
      confirmLabel: t(`sync.discardDialogs.${scope}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) await discardRejected.mutateAsync(rejected);
  }

  return (
    <Card className="mt-gap gap-2">
      <Text variant="caption" color="muted">
        {[profile?.name, t(`sync.resources.${resource}`)].filter(Boolean).join(' · ')}
      </Text>
      <Text weight="medium">{description}</Text>
      <FieldError
        message={issues.map(describeIssue).join('\n') || t('sync.rejectedWithoutIssues')}
      />
      <EqualColumns>
        {openForm && profile && (
          <Button
            variant="tinted"
            label={t('common:actions.edit')}
            onPress={() => openForm(profile)}
          />
        )}
        <Button
          variant="danger"
          label={t('sync.discard')}
          isBusy={discardRejected.isPending}
          onPress={() => void confirmDiscard().catch(showError)}
        />
      </EqualColumns>
    </Card>
  );
}
