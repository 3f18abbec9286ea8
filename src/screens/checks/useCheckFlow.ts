import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { CHECK_DEFINITIONS, scoreCheck } from '../../../server/src/domain/checks';
import { formatTimestamp } from '../../../server/src/domain/dates';
import type { CheckResult } from '../../../server/src/domain/records';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useWriteCheckDraft } from '../../hooks/records/useCheckDraft';
import { useSaveRecord } from '../../hooks/store/useRecordMutations';
import { useServices } from '../../hooks/useServices';
import type { CheckRouteParams } from './routes';

interface CheckFlow {
  questionIndex: number;
  isLastQuestion: boolean;
  selectedOption: number | undefined;
  selectOption(option: number): void;
  showPreviousQuestion(): void;
  /** Shows the next question or, after the last, saves the result. */
  advanceFlow(): void;
}

export function useCheckFlow(
  { profile, kind, draft: initialDraft }: CheckRouteParams['CheckFlow'],
  onSaved: (result: CheckResult) => void,
): CheckFlow {
  const { clock, haptics } = useServices();
  const showError = useShowError();
  const writeDraft = useWriteCheckDraft(profile.id, kind);
  const saveCheck = useSaveRecord('checks');
  const lastIndex = CHECK_DEFINITIONS[kind].items.length - 1;
  const [draft, setDraft] = useState(() => initialDraft ?? { id: createUuid(), answers: [] });
  const [questionIndex, setQuestionIndex] = useState(Math.min(draft.answers.length, lastIndex));
  const isSaving = useRef(false);
  const isLastQuestion = questionIndex === lastIndex;

  function selectOption(option: number): void {
    const answers = [...draft.answers];
    answers[questionIndex] = option;
    setDraft({ ...draft, answers });
    haptics.playFeedback('selection');
    writeDraft({ ...draft, answers }).catch(showError);
  }

  async function saveResult(): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      const takenAt = formatTimestamp(clock.getTime());
      const result = await saveCheck({
        draft: {
          ...draft,
          ...scoreCheck(kind, draft.answers),
          profileId: profile.id,
          kind,
          takenAt,
        },
        previous: null,
      });
      haptics.playFeedback('success');
      onSaved(result);
      await writeDraft(null);
    } catch (error) {
      isSaving.current = false;
      showError(error);
    }
  }

  return {
    questionIndex,
    isLastQuestion,
    selectedOption: draft.answers[questionIndex],
    selectOption,
    showPreviousQuestion: () => setQuestionIndex(questionIndex - 1),
    advanceFlow: () => (isLastQuestion ? void saveResult() : setQuestionIndex(questionIndex + 1)),
  };
}
