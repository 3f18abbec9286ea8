import type { Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';

export type SummaryRouteParams = {
  VisitSummary: { profile: Profile };
};

const Placeholder = (): null => null;

export const summaryRoutes = (
  <>
    <Stack.Screen name="VisitSummary" component={Placeholder} />
  </>
);
