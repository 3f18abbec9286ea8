import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';

/**
 * Asks before any way of leaving the screen while `isEdited`, Android's back button included.
 * Returns a function that closes the screen without asking.
 */
export function useDiscardGuard(isEdited: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isClosing = useRef(false);

  const confirmDiscard = (): Promise<boolean> =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(isEdited, async ({ data }) => {
    if (isClosing.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    if (isClosing.current) return;
    isClosing.current = true;
    navigation.goBack();
  };
}
