import { useTranslation } from 'react-i18next';

import { createScheduleText, type ScheduleText } from '../lib/medication/scheduleText';

export function useScheduleText(): ScheduleText {
  return createScheduleText(useTranslation('medication').t);
}
