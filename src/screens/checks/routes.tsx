import type { CheckKind, CheckResult, Profile } from '../../../server/src/domain/records';
import type { CheckDraft } from '../../lib/checks/draft';
import { FORM_OPTIONS, Stack } from '../../navigation/stack';
import { CheckAnswersScreen } from './CheckAnswersScreen';
import { CheckFlowScreen } from './CheckFlowScreen';
import { CheckHistoryScreen } from './CheckHistoryScreen';
import { CheckResultScreen } from './CheckResultScreen';

export type CheckRouteParams = {
  CheckFlow: { profile: Profile; kind: CheckKind; draft: CheckDraft | null };
  CheckResult: { profile: Profile; result: CheckResult };
  CheckAnswers: { profile: Profile; result: CheckResult };
  CheckHistory: { profile: Profile; kind: CheckKind };
};

export const checkRoutes = (
  <>
    <Stack.Screen name="CheckFlow" component={CheckFlowScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="CheckResult" component={CheckResultScreen} />
    <Stack.Screen name="CheckAnswers" component={CheckAnswersScreen} />
    <Stack.Screen name="CheckHistory" component={CheckHistoryScreen} />
  </>
);
