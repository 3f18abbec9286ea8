import type { Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';
import { VisitSummaryScreen } from './VisitSummaryScreen';

export type SummaryRouteParams = {
  VisitSummary: { profile: Profile };
};

export const summaryRoutes = <Stack.Screen name="VisitSummary" component={VisitSummaryScreen} />;
