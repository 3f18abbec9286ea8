import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useMessages } from '../../hooks/forms/useMessages';
import { useMailSender, useRequestCode } from '../../hooks/session/useAuth';
import { useLanguage } from '../../i18n/LanguageProvider';

const RESEND_DELAY_SECONDS = 60;

interface ResendCardProps {
  email: string;
  /** Since the last code was sent. */
  elapsedSeconds: number;
  onSent(): void;
}

export function ResendCard({ email, elapsedSeconds, onSent }: ResendCardProps): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const requestCode = useRequestCode();
  const { describeMailError } = useMessages();
  const { data: senderAddress } = useMailSender();
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function resendCode(): void {
    const onSuccess = (): void => {
      showToast({ message: t('code.resent') });
      onSent();
    };
    requestCode.mutate({ email, language }, { onSuccess });
  }

  return (
    <Card className="gap-gap">
      <Text role="heading" weight="medium">
        {t('code.helpTitle')}
      </Text>
      <Text variant="caption" color="muted">
        {t('code.helpMessage')}
      </Text>
      {senderAddress !== undefined && (
        <View className="rounded-control bg-background px-3.5 py-2.5">
          <Text variant="caption" color="muted">
            {t('code.sender')}
          </Text>
          <Text selectable weight="medium">
            {senderAddress}
          </Text>
        </View>
      )}
      <FieldError message={requestCode.error ? describeMailError(requestCode.error) : undefined} />
      <Button
        variant="tinted"
        label={
          remainingSeconds > 0
            ? t('code.resendIn', { seconds: remainingSeconds })
            : t('code.resend')
        }
        isDisabled={remainingSeconds > 0}
        isBusy={requestCode.isPending}
        onPress={resendCode}
      />
    </Card>
  );
}
