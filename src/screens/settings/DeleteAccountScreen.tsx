import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useForm } from '../../hooks/forms/useForm';
import { useDeleteAccount } from '../../hooks/session/useAuth';
import { useSession } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/stack';
import { deletionFormSchema } from './deletionConfirmation';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('settings');
  const { email } = useSession();
  const showError = useShowError();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    initialValues: { confirmation: '' },
    schema: deletionFormSchema,
    onSubmit: () =>
      deleteAccount
        .mutateAsync()
        .then(() => showToast({ message: t('deleteAccount.done') }), showError),
  });
  return (
    <Screen
      title={t('deleteAccount.title')}
      footer={
        <Button
          isLarge
          variant="danger"
          label={t('deleteAccount.button')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('deleteAccount.heading')}
        message={t('deleteAccount.message')}
      >
        <Button
          variant="tinted"
          label={t('deleteAccount.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
      </EmptyState>
      <Card>
        <TextField
          label={t('deleteAccount.label')}
          autoCapitalize="characters"
          value={form.values.confirmation}
          error={form.getError('confirmation') && t('deleteAccount.mismatch')}
          hint={`${t('signedInAs')}: ${email}`}
          onChangeText={(text) => form.setValue('confirmation', text)}
        />
      </Card>
    </Screen>
  );
}
