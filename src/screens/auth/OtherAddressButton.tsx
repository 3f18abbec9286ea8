import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useSignOut } from '../../hooks/session/useAuth';

/** The way out of the first-time steps, before the account has any record on this device. */
export function OtherAddressButton(): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  const showError = useShowError();
  return (
    <Button
      variant="surface"
      label={t('otherAddress')}
      isBusy={signOut.isPending}
      onPress={() => signOut.mutate(undefined, { onError: showError })}
    />
  );
}
