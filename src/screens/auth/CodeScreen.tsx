import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CONSENT_VERSION } from '../../../server/src/domain/privacyPolicy';
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../server/src/domain/signIn';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/forms/useForm';
import { useMessages } from '../../hooks/forms/useMessages';
import { useVerifyCode } from '../../hooks/session/useAuth';
import type { ScreenProps } from '../../navigation/stack';
import { PromptCard } from './PromptCard';
import { ResendCard } from './ResendCard';
import { codeFormSchema } from './schemas';
import { useElapsedSeconds } from './useElapsedSeconds';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { describeError } = useMessages();
  const verifyCode = useVerifyCode();
  const { elapsedSeconds, resetElapsed } = useElapsedSeconds();
  const form = useForm({
    initialValues: { code: '' },
    schema: codeFormSchema,
    async onSubmit({ code }) {
      try {
        await verifyCode.mutateAsync({ email, code, consentVersion: CONSENT_VERSION });
      } catch (error) {
        form.setError('code', describeError(error));
      }
    },
  });

  // The sixth digit submits, whether it was typed, pasted or filled in.
  const completeCode = normalizeSignInCode(form.values.code);
  const submitCode = useEffectEvent(form.submit);
  useEffect(() => {
    if (completeCode !== null) submitCode();
  }, [completeCode]);

  const hasExpired = elapsedSeconds >= SIGN_IN_CODE_LIFETIME_MINUTES * 60;
  return (
    <Screen
      hasGradient
      title={t('code.title')}
      footer={
        <Button isLarge label={t('code.verify')} isBusy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <PromptCard
        icon={KeyRound}
        heading={t('code.heading')}
        message={t('code.message', { email })}
      >
        <TextField
          autoFocus
          isLarge
          label={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={form.values.code}
          error={hasExpired ? t('code.expired') : form.getError('code')}
          hint={t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
          onChangeText={(text) => form.setValue('code', text)}
          onSubmitEditing={form.submit}
        />
      </PromptCard>
      <ResendCard
        email={email}
        elapsedSeconds={elapsedSeconds}
        onSent={() => {
          resetElapsed();
          form.resetForm();
        }}
      />
    </Screen>
  );
}
