import { StackActions, useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medication, Profile } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/Toast';
import { useFeedback, useShowError } from '../../hooks/forms/useFeedback';
import { useMedicationsByStatus, useStopMedication } from '../../hooks/records/useMedications';
import { useDeleteRecord, useSaveRecord } from '../../hooks/store/useRecordMutations';
import { useToday } from '../../hooks/useToday';

interface MedicationActionsProps {
  profile: Profile;
  medication: Medication;
  onDone(): void;
}

export function MedicationActions({
  profile,
  medication,
  onDone,
}: MedicationActionsProps): ReactElement {
  const { t } = useTranslation(['medication', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const confirm = useConfirm();
  const showError = useShowError();
  const { saveWithFeedback } = useFeedback(profile.id);
  const stopMedication = useStopMedication();
  const saveMedication = useSaveRecord('medications');
  const deleteMedication = useDeleteRecord('medications');
  const { id, name, startDate } = medication;
  const medications = useMedicationsByStatus(profile.id).data;
  const isCurrent = medications?.current.some((other) => other.id === id);
  const isEnded = medications?.ended.some((other) => other.id === id);

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('stop.title', { name }),
      message: t('stop.message'),
      confirmLabel: t('stop.action'),
      cancelLabel: t('stop.cancel'),
    });
    if (!isConfirmed) return;
    const previous = await stopMedication(medication);
    const undoStop = (): void =>
      void saveWithFeedback(
        () => saveMedication({ draft: previous, previous }),
        t('common:feedback.restored'),
      );
    showToast({
      message: t('stop.done'),
      action: { label: t('common:actions.undo'), onPress: undoStop },
    });
    onDone();
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMedication(medication);
    showToast({ message: t('common:feedback.deleted') });
    onDone();
  }

  return (
    <>
      {isCurrent && startDate <= today && (
        <Button
          variant="surface"
          icon={CircleStop}
          label={t('stop.action')}
          onPress={() => void confirmStop().catch(showError)}
        />
      )}
      {isEnded && (
        <Button
          variant="surface"
          icon={RotateCcw}
          label={t('stop.restart')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('MedicationForm', { profile, endedMedication: medication }),
            )
          }
        />
      )}
      <Button
        variant="danger"
        icon={Trash2}
        label={t('common:actions.delete')}
        onPress={() => void confirmDelete().catch(showError)}
      />
    </>
  );
}
