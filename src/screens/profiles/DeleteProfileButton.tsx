import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useDeleteRecord } from '../../hooks/store/useRecordMutations';

interface DeleteProfileButtonProps {
  profile: Profile;
  onDeleted(): void;
}

export function DeleteProfileButton({
  profile,
  onDeleted,
}: DeleteProfileButtonProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const confirm = useConfirm();
  const showError = useShowError();
  const deleteProfile = useMutation({ mutationFn: useDeleteRecord('profiles') });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name: profile.name }),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProfile.mutateAsync(profile);
    showToast({ message: t('common:feedback.deleted') });
    onDeleted();
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('deletion.button')}
      isBusy={deleteProfile.isPending}
      onPress={() => void confirmAndDelete().catch(showError)}
    />
  );
}
