import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Prescription } from '../../../server/src/domain/clinical';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Divider, RowCard } from '../../components/Card';
import { DateRow } from '../../components/DateTimeRows';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFeedback } from '../../hooks/forms/useFeedback';
import { useForm } from '../../hooks/forms/useForm';
import { useDoses } from '../../hooks/records/useDoses';
import { useSaveMedication } from '../../hooks/records/useMedications';
import { useRejectionIssues } from '../../hooks/session/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { applyEdit, type ChangeStart } from '../../lib/medication/scheduleChanges';
import type { ScreenProps } from '../../navigation/stack';
import { useTheme } from '../../themes/ThemeProvider';
import { DrugFields } from './DrugFields';
import { MedicationActions } from './MedicationActions';
import { createInitialValues, medicationSchema, toMedicationFields } from './medicationSchema';
import { ScheduleFields } from './ScheduleFields';

export function MedicationFormScreen({ route }: ScreenProps<'MedicationForm'>): ReactElement {
  const { t } = useTranslation(['medication', 'common']);
  const { profile, medication } = route.params;
  const today = useToday();
  const { isStacked } = useTheme();
  const [id] = useState(() => medication?.id ?? createUuid());
  const [initialValues] = useState(() => createInitialValues(route.params, today));
  const [prescription, setPrescription] = useState<Prescription | null>(null);
  const initialIssues = useRejectionIssues('medications', id);
  const { data: todayDoses = [] } = useDoses(profile.id, { from: today, to: today });
  const saveMedication = useSaveMedication({ id, profileId: profile.id });
  const { saveWithFeedback } = useFeedback(profile.id);

  const form = useForm({
    initialValues,
    schema: medicationSchema,
    initialIssues,
    async onSubmit(fields) {
      const message = changeStart ? t(`form.changeSaved.${changeStart}`) : undefined;
      if (await saveWithFeedback(() => saveMedication(fields), message)) close();
    },
  });
  const close = useDiscardGuard(form.isEdited);
  const { startDate, endDate } = form.values;
  const changeStart: ChangeStart | null = medication
    ? applyEdit(medication, toMedicationFields(form.values), todayDoses, today).changeStart
    : null;
  const changeNotice = changeStart && (
    <Banner icon={CalendarClock} tone="accent" message={t(`form.changeNotice.${changeStart}`)} />
  );

  return (
    <Screen
      title={t(medication ? 'form.editTitle' : 'form.addTitle')}
      dismissal="close"
      profileName={profile.name}
      footer={
        <>
          {!isStacked && changeNotice}
          <Button isLarge label={t('common:actions.save')} onPress={form.submit} />
        </>
      }
    >
      <DrugFields
        form={form}
        profile={profile}
        medicationId={id}
        prescription={prescription}
        onPrescriptionChange={setPrescription}
      />
      <ScheduleFields form={form} usage={prescription?.usage ?? null} />
      {isStacked && changeNotice}
      <RowCard>
        <DateRow
          label={t('form.startDate')}
          value={startDate}
          error={form.getError('startDate')}
          onChange={(date) => form.setValue('startDate', date)}
        />
        <Divider />
        <DateRow
          label={t('form.endDate')}
          value={endDate}
          emptyText={t('form.noEndDate')}
          initialDate={startDate > today ? startDate : today}
          error={form.getError('endDate')}
          onChange={(date) => form.setValue('endDate', date)}
          onClear={() => form.setValue('endDate', null)}
        />
      </RowCard>
      {medication && <MedicationActions profile={profile} medication={medication} onDone={close} />}
    </Screen>
  );
}
