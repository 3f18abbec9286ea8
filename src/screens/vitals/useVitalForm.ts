import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { createInstant, formatLocalDate, formatTimestamp } from '../../../server/src/domain/dates';
import type { LocalDate, Timestamp } from '../../../server/src/domain/records';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFeedback } from '../../hooks/forms/useFeedback';
import { useForm, type Form } from '../../hooks/forms/useForm';
import { useAddVitals } from '../../hooks/records/useVitals';
import { useRejectionIssues } from '../../hooks/session/useSyncStatus';
import { useSaveRecord } from '../../hooks/store/useRecordMutations';
import { useServices } from '../../hooks/useServices';
import { getVitalAdvice, type VitalAdvice } from '../../lib/vitals/advice';
import {
  createVitalDrafts,
  createVitalFormSchema,
  createVitalFormValues,
  hasEnteredText,
  toVitalFormValues,
  type VitalEntry,
  type VitalFormValues,
} from '../../lib/vitals/vitalForm';
import type { VitalRouteParams } from './routes';

interface VitalForm {
  form: Form<VitalFormValues>;
  /** Set after a save that deserves advice. The screen stays open until `dismissAdvice`. */
  advice: VitalAdvice | null;
  dismissAdvice(): void;
  deleteVital(): Promise<void>;
}

/** `now`, or noon of `date` if that is another day. */
function getInitialTimestamp(now: Date, date: LocalDate | undefined): Timestamp {
  const isToday = date === undefined || date === formatLocalDate(now);
  return formatTimestamp(isToday ? now : createInstant(date, '12:00'));
}

export function useVitalForm({
  profile,
  vital,
  type = 'bpSys_bpDia',
  date,
}: VitalRouteParams['VitalForm']): VitalForm {
  const { clock, lifecycle } = useServices();
  const { saveWithFeedback, deleteWithUndo } = useFeedback(profile.id);
  const addVitals = useAddVitals();
  const editVital = useSaveRecord('vitals');
  const [advice, setAdvice] = useState<VitalAdvice | null>(null);
  // The ids are fixed per form, so that a repeated submit cannot add a second record.
  const [ids] = useState(() => ({
    profileId: profile.id,
    id: vital?.id ?? createUuid(),
    pulseId: createUuid(),
  }));
  const [initialValues] = useState(() =>
    vital
      ? toVitalFormValues(vital)
      : createVitalFormValues(type, getInitialTimestamp(clock.getTime(), date)),
  );
  const initialIssues = useRejectionIssues('vitals', ids.id);
  const [schema] = useState(() => createVitalFormSchema(() => clock.getTime().getTime()));
  const form = useForm({
    initialValues,
    schema,
    initialIssues,
    onSubmit: saveEntry,
  });
  const close = useDiscardGuard(vital ? form.isEdited : hasEnteredText(form.values));

  // An untouched form that was left open overnight must not date the next reading yesterday.
  const [suggestedTimestamp, setSuggestedTimestamp] = useState(initialValues.measuredAt);
  const updateSuggestedTimestamp = useEffectEvent(() => {
    if (hasEnteredText(form.values) || form.values.measuredAt !== suggestedTimestamp) return;
    const timestamp = getInitialTimestamp(clock.getTime(), date);
    setSuggestedTimestamp(timestamp);
    form.setValue('measuredAt', timestamp);
  });
  useEffect(
    () => (vital ? undefined : lifecycle.subscribeToForeground(updateSuggestedTimestamp)),
    [lifecycle, vital],
  );

  async function saveEntry(entry: VitalEntry): Promise<void> {
    const drafts = createVitalDrafts(entry, ids);
    const isSaved = await saveWithFeedback(() =>
      vital ? editVital({ draft: drafts[0], previous: vital }) : addVitals(drafts),
    );
    if (!isSaved) return;
    const entryAdvice = getVitalAdvice(entry);
    if (entryAdvice) setAdvice(entryAdvice);
    else close();
  }

  function dismissAdvice(): void {
    setAdvice(null);
    close();
  }

  async function deleteVital(): Promise<void> {
    if (vital && (await deleteWithUndo('vitals', vital))) close();
  }

  return { form, advice, dismissAdvice, deleteVital };
}
