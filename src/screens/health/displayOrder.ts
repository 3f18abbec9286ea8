import type { VitalType } from '../../../server/src/domain/records';
import { VITAL_DISPLAY_ORDER } from '../../lib/vitals/vitalTypes';

/** Steps come first, because most users connect the store for them. */
export const HEALTH_DISPLAY_ORDER: VitalType[] = [
  'steps',
  ...VITAL_DISPLAY_ORDER.filter((type) => type !== 'steps'),
];
