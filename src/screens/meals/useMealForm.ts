import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { formatTimestamp, getLocalDate, getLocalTime } from '../../../server/src/domain/dates';
import type { MealType, Timestamp } from '../../../server/src/domain/records';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFeedback } from '../../hooks/forms/useFeedback';
import { useForm, type Form } from '../../hooks/forms/useForm';
import { useRejectionIssues } from '../../hooks/session/useSyncStatus';
import { useSaveRecord } from '../../hooks/store/useRecordMutations';
import { useServices } from '../../hooks/useServices';
import {
  createMealFormSchema,
  toMealFormValues,
  type MealEntry,
  type MealFormValues,
} from '../../lib/meals/mealForm';
import { getMealTypeAt, suggestEatenAt } from '../../lib/meals/mealTimes';
import type { MealRouteParams } from './routes';

interface MealForm {
  form: Form<MealFormValues>;
  /** Also moves the time to suit `mealType`, until the user has chosen a time. */
  selectMealType(mealType: MealType): void;
  selectEatenAt(eatenAt: Timestamp): void;
  deleteMeal(): Promise<void>;
}

export function useMealForm({ profile, meal, ...preset }: MealRouteParams['MealForm']): MealForm {
  const { clock } = useServices();
  const { saveWithFeedback, deleteWithUndo } = useFeedback(profile.id);
  const saveMeal = useSaveRecord('meals');
  const [id] = useState(() => meal?.id ?? createUuid());
  const [openedAt] = useState(() => formatTimestamp(clock.getTime()));
  const [isTimeChosen, setIsTimeChosen] = useState(meal !== undefined);
  const { date = getLocalDate(openedAt), mealType = getMealTypeAt(getLocalTime(openedAt)) } =
    preset;
  const initialIssues = useRejectionIssues('meals', id);
  const form = useForm({
    initialValues: meal
      ? toMealFormValues(meal)
      : {
          mealType,
          eatenAt: suggestEatenAt(mealType, date, openedAt),
          description: '',
          waterMl: '',
        },
    schema: createMealFormSchema(() => clock.getTime().getTime()),
    initialIssues,
    onSubmit: saveEntry,
  });
  const hasEnteredText = form.values.description !== '' || form.values.waterMl !== '';
  const close = useDiscardGuard(meal ? form.isEdited : hasEnteredText);

  async function saveEntry(entry: MealEntry): Promise<void> {
    const draft = { ...entry, id, profileId: profile.id };
    if (await saveWithFeedback(() => saveMeal({ draft, previous: meal ?? null }))) close();
  }

  return {
    form,
    selectMealType(newType) {
      form.setValue('mealType', newType);
      if (!isTimeChosen) form.setValue('eatenAt', suggestEatenAt(newType, date, openedAt));
    },
    selectEatenAt(eatenAt) {
      setIsTimeChosen(true);
      form.setValue('eatenAt', eatenAt);
    },
    async deleteMeal() {
      if (meal && (await deleteWithUndo('meals', meal))) close();
    },
  };
}
