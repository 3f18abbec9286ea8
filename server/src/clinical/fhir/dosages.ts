import { DOSE_PREFIXES } from '../../domain/clinical.ts';
import { MAX_DAY_COUNT } from '../import/fieldRules.ts';
import { getCodingDisplay, getConceptText } from './elements.ts';
import type { Dosage, MedicationRequest, Quantity } from './schemas.ts';

const INSTRUCTION_SEPARATOR = ' / ';

const DAYS_BY_UNIT = new Map([
  ['d', 1],
  ['日', 1],
  ['day', 1],
  ['days', 1],
  ['wk', 7],
  ['週', 7],
]);

function convertToDays(duration: Quantity | undefined): number | undefined {
  const factor = DAYS_BY_UNIT.get(duration?.code ?? duration?.unit ?? 'd');
  const dayCount = Number(duration?.value) * Number(factor);
  const isValid = Number.isInteger(dayCount) && dayCount > 0 && dayCount <= MAX_DAY_COUNT;
  return isValid ? dayCount : undefined;
}

function formatAmount(prefix: string, amount: Quantity | undefined): string | undefined {
  if (amount?.value === undefined) return undefined;
  const { comparator = '', value, unit = amount.code ?? '' } = amount;
  return `${prefix}${comparator}${value}${unit}`;
}

function formatDose({ doseAndRate }: Dosage): string | undefined {
  const { perAdministration, perDay } = DOSE_PREFIXES;
  const singleDoses = doseAndRate.map(({ doseQuantity, doseRange }) =>
    doseRange?.low?.value === undefined
      ? formatAmount(perAdministration, doseQuantity)
      : formatAmount(`${perAdministration}${doseRange.low.value}～`, doseRange.high),
  );
  const dailyDoses = doseAndRate.map(({ rateRatio }) =>
    !rateRatio?.denominator || convertToDays(rateRatio.denominator) === 1
      ? formatAmount(perDay, rateRatio?.numerator)
      : undefined,
  );
  return [...singleDoses, ...dailyDoses].find((dose) => dose !== undefined);
}

/** The amount, prefixed with whether it is per administration, per day or in total. */
export function readDose({ dosageInstruction, dispenseRequest }: MedicationRequest): string | null {
  const doses = dosageInstruction.map(formatDose);
  if (doses.every((dose) => dose === undefined)) {
    return formatAmount(DOSE_PREFIXES.total, dispenseRequest?.quantity) ?? null;
  }
  // An instruction without an amount keeps its position, so that doses align with usages.
  const texts = doses.map((dose) => dose ?? '-');
  return (new Set(texts).size === 1 ? texts.slice(0, 1) : texts).join(INSTRUCTION_SEPARATOR);
}

function formatUsage({ timing, text, additionalInstruction }: Dosage): string {
  const usage = timing?.code?.text ?? text ?? getCodingDisplay(timing?.code) ?? '';
  const additions = additionalInstruction
    .map((concept) => getConceptText(concept) ?? '')
    .filter((addition) => !usage.includes(addition));
  return [usage, ...additions].join(' ').trim();
}

export function readUsage({ dosageInstruction }: MedicationRequest): string | null {
  return dosageInstruction.map(formatUsage).filter(Boolean).join(INSTRUCTION_SEPARATOR) || null;
}

function readDosageDays({ extension, timing }: Dosage): number | undefined {
  const usageDuration = extension.find(({ url }) => url?.endsWith('UsageDuration'));
  return (
    convertToDays(usageDuration?.valueDuration) ?? convertToDays(timing?.repeat?.boundsDuration)
  );
}

/** Instructions with one `sequence` run together, and different ones in turn, as in a taper. */
export function readDayCount(request: MedicationRequest): number | null {
  const supplyDays = convertToDays(request.dispenseRequest?.expectedSupplyDuration);
  if (supplyDays !== undefined) return supplyDays;
  const daysBySequence = new Map<number | undefined, number>();
  for (const dosage of request.dosageInstruction) {
    const longestDays = daysBySequence.get(dosage.sequence) ?? 0;
    daysBySequence.set(dosage.sequence, Math.max(longestDays, readDosageDays(dosage) ?? 0));
  }
  return [...daysBySequence.values()].reduce((total, days) => total + days, 0) || null;
}
