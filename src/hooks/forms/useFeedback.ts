import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordByResource } from '../../../server/src/domain/records';
import { showToast } from '../../components/Toast';
import { useSession } from '../session/useSession';
import { useServices } from '../useServices';
import { useMessages } from './useMessages';

type RestorableResource = 'vitals' | 'dose-logs' | 'meals' | 'checks';

interface Feedback {
  /**
   * Runs `save` and makes the outcome felt: a haptic, and a toast with any points earned, or the
   * cause of the failure. With `message: null` a toast appears only when points were earned.
   * Resolves with whether it succeeded.
   */
  saveWithFeedback(save: () => Promise<unknown>, message?: string | null): Promise<boolean>;
  /** Deletes `record` and offers Undo. Resolves with whether it succeeded. */
  deleteWithUndo<R extends RestorableResource>(
    resource: R,
    record: RecordByResource[R],
  ): Promise<boolean>;
}

export function useShowError(): (error: unknown) => void {
  const { haptics } = useServices();
  const { describeError } = useMessages();
  return useCallback(
    (error) => {
      haptics.playFeedback('error');
      showToast({ kind: 'error', message: describeError(error) });
    },
    [haptics, describeError],
  );
}

export function useFeedback(profileId: string): Feedback {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { store } = useSession();
  const showError = useShowError();

  const saveWithFeedback = useCallback<Feedback['saveWithFeedback']>(
    async (save, message = t('feedback.saved')) => {
      try {
        const previousTotal = await store.getPointTotal(profileId);
        await save();
        const earnedPoints = Math.max((await store.getPointTotal(profileId)) - previousTotal, 0);
        haptics.playFeedback('success');
        if (message !== null || earnedPoints > 0) {
          showToast({ message: message ?? t('feedback.saved'), earnedPoints });
        }
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [store, profileId, haptics, showError, t],
  );

  async function deleteWithUndo<R extends RestorableResource>(
    resource: R,
    record: RecordByResource[R],
  ): Promise<boolean> {
    try {
      const deletedRecord = await store.deleteRecord(resource, record);
      const restoreRecord = (): void =>
        void saveWithFeedback(() => store.restoreRecord(deletedRecord), t('feedback.restored'));
      showToast({
        message: t('feedback.deleted'),
        action: { label: t('actions.undo'), onPress: restoreRecord },
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { saveWithFeedback, deleteWithUndo };
}
