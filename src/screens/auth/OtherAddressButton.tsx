import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useSignOut } from '../../hooks/useAuth';
import { useShowError } from '../../hooks/useFeedback';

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
