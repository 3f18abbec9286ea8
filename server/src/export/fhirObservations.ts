import type { Observation, QuestionnaireResponse } from 'fhir/r4.d.ts';
import { v5 as createUuidV5 } from 'uuid';
import { ID_NAMESPACE } from '../domain/ids.ts';
import type { CheckResult, Meal, Vital, VitalType } from '../domain/records.ts';
import {
  createCategories,
  createLoincConcept,
  createNotes,
  createQuantity,
  createReference,
  toFhirString,
} from './fhirElements.ts';
import type { Labels } from './labels.ts';

interface VitalCoding {
  loinc: string;
  ucum: string;
  category: 'vital-signs' | 'activity' | 'laboratory' | 'survey';
  /** The id of the R4 vital-signs profile, for the types that have one. */
  profile?: string;
}

const VITAL_CODINGS: Record<VitalType, VitalCoding> = {
  bpSys_bpDia: { loinc: '85354-9', ucum: 'mm[Hg]', category: 'vital-signs', profile: 'bp' },
  heartRate: { loinc: '8867-4', ucum: '/min', category: 'vital-signs', profile: 'heartrate' },
  respRate: { loinc: '9279-1', ucum: '/min', category: 'vital-signs', profile: 'resprate' },
  spo2: { loinc: '2708-6', ucum: '%', category: 'vital-signs', profile: 'oxygensat' },
  bodyTemp: { loinc: '8310-5', ucum: 'Cel', category: 'vital-signs', profile: 'bodytemp' },
  weight: { loinc: '29463-7', ucum: 'kg', category: 'vital-signs', profile: 'bodyweight' },
  steps: { loinc: '55423-8', ucum: '{steps}', category: 'activity' },
  glucose: { loinc: '2339-0', ucum: 'mg/dL', category: 'laboratory' },
  water: { loinc: '8999-5', ucum: 'mL', category: 'survey' },
};

const SYSTOLIC_LOINC = '8480-6';
const DIASTOLIC_LOINC = '8462-4';

function createVitalValue(vital: Vital): Pick<Observation, 'valueQuantity' | 'component'> {
  const { type, value1, value2, unit } = vital;
  const { ucum } = VITAL_CODINGS[type];
  if (value2 === null) return { valueQuantity: createQuantity(value1, unit, ucum) };
  return {
    component: [
      {
        code: createLoincConcept(SYSTOLIC_LOINC),
        valueQuantity: createQuantity(value1, unit, ucum),
      },
      {
        code: createLoincConcept(DIASTOLIC_LOINC),
        valueQuantity: createQuantity(value2, unit, ucum),
      },
    ],
  };
}

export function createVitalObservation(vital: Vital, labels: Labels): Observation {
  const { loinc, category, profile } = VITAL_CODINGS[vital.type];
  return {
    resourceType: 'Observation',
    id: vital.id,
    meta: profile ? { profile: [`http://hl7.org/fhir/StructureDefinition/${profile}`] } : undefined,
    status: 'final',
    category: createCategories(category),
    code: createLoincConcept(loinc, labels.vitalTypes[vital.type]),
    subject: createReference(vital.profileId),
    effectiveDateTime: vital.measuredAt,
    method: { text: labels.vitalSources[vital.source] },
    note: createNotes(vital.note),
    ...createVitalValue(vital),
  };
}

/** R4 has no resource for food intake; NutritionIntake arrived in R5. */
export function createMealObservation(meal: Meal, labels: Labels): Observation {
  const { loinc, ucum } = VITAL_CODINGS.water;
  const water = createLoincConcept(loinc, labels.vitalTypes.water);
  return {
    resourceType: 'Observation',
    id: meal.id,
    status: 'final',
    category: createCategories('survey'),
    code: { text: labels.mealTypes[meal.mealType] },
    subject: createReference(meal.profileId),
    effectiveDateTime: meal.eatenAt,
    valueString: toFhirString(meal.description),
    component:
      meal.waterMl === null
        ? undefined
        : [{ code: water, valueQuantity: createQuantity(meal.waterMl, 'ml', ucum) }],
  };
}

/** The answers, as option numbers from 1, and the score that derives from them. */
export function createCheckResources(
  check: CheckResult,
  labels: Labels,
): [QuestionnaireResponse, Observation] {
  const subject = createReference(check.profileId);
  const response: QuestionnaireResponse = {
    resourceType: 'QuestionnaireResponse',
    id: check.id,
    status: 'completed',
    subject,
    authored: check.takenAt,
    item: check.answers.map((optionIndex, index) => ({
      linkId: `${check.kind}.${index + 1}`,
      answer: [{ valueInteger: optionIndex + 1 }],
    })),
  };
  const score: Observation = {
    resourceType: 'Observation',
    id: createUuidV5(`check-score/${check.id}`, ID_NAMESPACE),
    status: 'final',
    category: createCategories('survey'),
    code: { text: labels.checkKinds[check.kind] },
    subject,
    effectiveDateTime: check.takenAt,
    valueInteger: check.score,
    interpretation: [{ text: labels.checkBands[check.band] }],
    derivedFrom: [createReference(check.id)],
  };
  return [response, score];
}
