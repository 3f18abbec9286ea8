import { useTranslation } from 'react-i18next';

import type { RecordByResource } from '../../server/src/domain/records';
import { showToast } from '../components/Toast';
import { useMessages } from './useMessages';
import { useServices } from './useServices';
import { useSession } from './useSession';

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
  return (error) => {
    haptics.playFeedback('error');
    showToast({ kind: 'error', message: describeError(error) });
  };
}

export function useFeedback(profileId: string): Feedback {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { store } = useSession();
  const showError = useShowError();
  const getPointTotal = async (): Promise<number> =>
    (await store.getPointsOverview(profileId)).total;

  async function saveWithFeedback(
    save: () => Promise<unknown>,
    message: string | null = t('feedback.saved'),
  ): Promise<boolean> {
    try {
      const previousTotal = await getPointTotal();
      await save();
      const earnedPoints = Math.max((await getPointTotal()) - previousTotal, 0);
      haptics.playFeedback('success');
      if (message !== null || earnedPoints > 0) {
        showToast({ message: message ?? t('feedback.saved'), earnedPoints });
      }
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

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
