import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/forms/useForm';
import { useMessages } from '../../hooks/forms/useMessages';
import { useCreateSelfProfile } from '../../hooks/session/useAccountSetup';
import { selfNameFormSchema } from '../profiles/profileFormSchema';
import { OtherAddressButton } from './OtherAddressButton';
import { PromptCard } from './PromptCard';

export function SelfProfileScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { describeError } = useMessages();
  const createSelfProfile = useCreateSelfProfile();
  const form = useForm({
    initialValues: { name: '' },
    schema: selfNameFormSchema,
    async onSubmit({ name }) {
      try {
        await createSelfProfile.mutateAsync({ name });
      } catch (error) {
        form.setError('name', describeError(error));
      }
    },
  });
  return (
    <Screen
      hasGradient
      dismissal="none"
      title={t('name.title')}
      footer={
        <Button isLarge label={t('name.start')} isBusy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <PromptCard icon={UserRound} heading={t('name.heading')} message={t('name.message')}>
        <TextField
          autoFocus
          label={t('name.label')}
          autoComplete="name"
          enterKeyHint="done"
          value={form.values.name}
          error={form.getError('name')}
          hint={t('name.hint')}
          onChangeText={(text) => form.setValue('name', text)}
          onSubmitEditing={form.submit}
        />
      </PromptCard>
      <OtherAddressButton />
    </Screen>
  );
}
