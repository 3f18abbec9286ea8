import { listRiskFlags } from '../domain/checks.ts';
import { getLocalDate, getLocalTime } from '../domain/dates.ts';
import type { CheckResult, Medication, Timestamp } from '../domain/records.ts';
import type { CsvFileName, Labels } from './labels.ts';
import type { ProfileRecords } from './profileRecords.ts';
import { listSchedulePeriods } from './schedulePeriods.ts';

type CsvRow = (string | number | null)[];

export type CsvFiles = Record<CsvFileName, Iterable<CsvRow> | AsyncIterable<CsvRow>>;

async function* mapRecords<Item>(
  records: AsyncIterable<Item>,
  toRow: (record: Item) => CsvRow,
): AsyncGenerator<CsvRow> {
  for await (const record of records) yield toRow(record);
}

/** Date, time and offset as recorded. Excel sorts these as dates and times, but not RFC 3339. */
function splitTimestamp(timestamp: Timestamp): CsvRow {
  const offset = timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
  return [getLocalDate(timestamp), getLocalTime(timestamp), `UTC${offset}`];
}

function listMedicationRows(medication: Medication, labels: Labels): CsvRow[] {
  const defaultDays = medication.asNeeded ? labels.asNeeded : labels.everyDay;
  return listSchedulePeriods(medication).map((period) => [
    medication.name,
    period.doseText,
    period.times.join(' / '),
    period.weekdays?.map((weekday) => labels.weekdays[weekday - 1]).join(' ') ?? defaultDays,
    period.startDate,
    period.endDate,
  ]);
}

function toCheckRow(check: CheckResult, labels: Labels): CsvRow {
  const riskQuestions = listRiskFlags(check.kind, check.answers).flatMap((isRisk, index) =>
    isRisk ? [`${labels.questionPrefix}${index + 1}`] : [],
  );
  return [
    ...splitTimestamp(check.takenAt),
    labels.checkKinds[check.kind],
    check.score,
    check.answers.length,
    labels.checkBands[check.band],
    riskQuestions.join(' '),
    check.answers.map((optionIndex) => optionIndex + 1).join(' '),
  ];
}

/** The rows of each file, without its header. The link code is a credential and is left out. */
export function createCsvFiles(records: ProfileRecords, labels: Labels): CsvFiles {
  const { name, birthDate, sex, relation } = records.profile;
  return {
    profile: [[name, birthDate, labels.sexes[sex], labels.relations[relation]]],
    vitals: mapRecords(records.vitals, (vital) => [
      ...splitTimestamp(vital.measuredAt),
      labels.vitalTypes[vital.type],
      vital.value1,
      vital.value2,
      labels.vitalUnits[vital.type] ?? vital.unit,
      labels.vitalSources[vital.source],
      vital.note,
    ]),
    medications: records.medications.flatMap((medication) =>
      listMedicationRows(medication, labels),
    ),
    doses: mapRecords(records.doses, (dose) => [
      ...splitTimestamp(dose.scheduledAt),
      dose.medication.name,
      dose.doseText,
      labels.doseStatuses[dose.status],
      dose.loggedAt && getLocalDate(dose.loggedAt),
      dose.loggedAt && getLocalTime(dose.loggedAt),
    ]),
    meals: mapRecords(records.meals, (meal) => [
      ...splitTimestamp(meal.eatenAt),
      labels.mealTypes[meal.mealType],
      meal.description,
      meal.waterMl,
    ]),
    checks: mapRecords(records.checks, (check) => toCheckRow(check, labels)),
    points: mapRecords(records.points, (award) => [
      award.date,
      labels.pointReasons[award.reason],
      award.points,
    ]),
  };
}
