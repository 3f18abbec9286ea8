import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/forms/useForm';
import { useMessages } from '../../hooks/forms/useMessages';
import { useRequestCode } from '../../hooks/session/useAuth';
import { useSessionState } from '../../hooks/session/useSession';
import { useLanguage } from '../../i18n/LanguageProvider';
import type { ScreenProps } from '../../navigation/stack';
import { PromptCard } from './PromptCard';
import { emailFormSchema } from './schemas';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const sessionState = useSessionState();
  const requestCode = useRequestCode();
  const { describeMailError } = useMessages();
  const form = useForm({
    initialValues: { email: (sessionState.status === 'signedOut' && sessionState.email) || '' },
    schema: emailFormSchema,
    async onSubmit({ email }) {
      try {
        await requestCode.mutateAsync({ email, language });
        navigation.navigate('Code', { email });
      } catch (error) {
        form.setError('email', describeMailError(error));
      }
    },
  });
  return (
    <Screen
      hasGradient
      title={t('email.title')}
      footer={
        <Button isLarge label={t('email.send')} isBusy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <PromptCard icon={Mail} heading={t('email.heading')} message={t('email.message')}>
        <TextField
          autoFocus
          label={t('email.label')}
          placeholder="name@example.jp"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={form.values.email}
          error={form.getError('email')}
          hint={t('email.hint')}
          onChangeText={(text) => form.setValue('email', text)}
          onSubmitEditing={form.submit}
        />
      </PromptCard>
    </Screen>
  );
}
