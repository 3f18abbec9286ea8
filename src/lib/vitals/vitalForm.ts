import { z } from 'zod';

import { validateNumber, type NumberLimits } from '../../../server/src/domain/issues';
import {
  VITAL_TYPES,
  type Timestamp,
  type Vital,
  type VitalType,
} from '../../../server/src/domain/records';
import { validateVital, VITAL_LIMITS, VITAL_UNITS } from '../../../server/src/domain/vitals';
import { optionalNumberText, parseNumberText, requiredNumberText } from '../forms/numberText';
import { addFieldIssues } from '../forms/zodIssues';
import type { Draft } from '../storage/types';

export interface VitalFormValues {
  type: VitalType;
  /** One text per type, so that digits typed for one type never become another type's value. */
  value1: Partial<Record<VitalType, string>>;
  value2: string;
  pulse: string;
  measuredAt: Timestamp;
  note: string;
}

export type VitalEntry = Pick<Vital, 'type' | 'value1' | 'value2' | 'measuredAt' | 'note'> & {
  pulse: number | null;
};

export function createVitalFormValues(type: VitalType, measuredAt: Timestamp): VitalFormValues {
  return { type, value1: {}, value2: '', pulse: '', measuredAt, note: '' };
}

export function toVitalFormValues(vital: Vital): VitalFormValues {
  return {
    ...createVitalFormValues(vital.type, vital.measuredAt),
    value1: { [vital.type]: String(vital.value1) },
    value2: String(vital.value2 ?? ''),
    note: vital.note ?? '',
  };
}

const visibleFieldsSchema = z.object({
  type: z.enum(VITAL_TYPES),
  value1: requiredNumberText,
  value2: requiredNumberText.nullable(),
  pulse: optionalNumberText.nullable(),
  measuredAt: z.string(),
  note: z.string().transform((note) => note.trim() || null),
});

function selectVisibleFields(values: VitalFormValues): z.input<typeof visibleFieldsSchema> {
  const fields = { ...values, value1: values.value1[values.type] ?? '' };
  return values.type === 'bpSys_bpDia' ? fields : { ...fields, value2: null, pulse: null };
}

export function createVitalFormSchema(
  getNowMs: () => number,
): z.ZodType<VitalEntry, VitalFormValues> {
  return z
    .custom<VitalFormValues>()
    .transform(selectVisibleFields)
    .pipe(visibleFieldsSchema)
    .transform((entry, context) => {
      addFieldIssues(context, validateVital(entry, getNowMs()));
      if (entry.pulse !== null) {
        addFieldIssues(context, validateNumber('pulse', entry.pulse, VITAL_LIMITS.heartRate));
      }
      return entry;
    });
}

/** The vital of `entry`, followed by a heart rate of the same time if it has a pulse. */
export function createVitalDrafts(
  { pulse, ...entry }: VitalEntry,
  { profileId, id, pulseId }: Record<'profileId' | 'id' | 'pulseId', string>,
): [Draft<'vitals'>, ...Draft<'vitals'>[]] {
  const draft: Draft<'vitals'> = {
    ...entry,
    id,
    profileId,
    unit: VITAL_UNITS[entry.type],
    source: 'manual',
    externalId: null,
  };
  if (pulse === null) return [draft];
  const heartRate = { type: 'heartRate', unit: VITAL_UNITS.heartRate, value1: pulse } as const;
  return [draft, { ...draft, ...heartRate, id: pulseId, value2: null }];
}

/** True when `text` is within `limits` and one more digit would exceed them: 82, but not 12. */
export function isNumberComplete(text: string, limits: NumberLimits): boolean {
  const value = parseNumberText(text) ?? 0;
  return value >= limits.min && value <= limits.max && value * 10 > limits.max;
}

/** Choosing a type alone is nothing that the user could lose. */
export function hasEnteredText({ value1, value2, pulse, note }: VitalFormValues): boolean {
  return [...Object.values(value1), value2, pulse, note].some((text) => text !== '');
}
