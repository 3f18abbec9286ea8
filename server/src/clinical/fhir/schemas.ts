import type * as R4 from 'fhir/r4.d.ts';
import { z } from 'zod';
import { findTextError } from '../import/fieldRules.ts';

// The R4 elements that the importer reads. A file is untrusted, so they are validated, not cast.

const text = z
  .string()
  .trim()
  .superRefine((value, context) => {
    const cause = findTextError(value);
    if (cause !== null) context.addIssue({ code: 'custom', message: cause });
  })
  .transform((value) => value || undefined)
  .optional();

/** The digits as written, which `parseDocument` has quoted. */
const decimal = z
  .string()
  .regex(/^-?\d{1,20}(\.\d{1,20})?([eE][+-]?\d{1,2})?$/, 'expected a number')
  .optional();

/** FHIR omits an empty array. */
function createArraySchema<Item extends z.ZodType>(item: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(item).default([]);
}

const concept = z.object({
  text,
  coding: createArraySchema(z.object({ code: text, display: text })),
});
const quantity = z.object({
  value: decimal,
  comparator: z.enum(['<', '<=', '>=', '>'] satisfies R4.Quantity['comparator'][]).optional(),
  unit: text,
  code: text,
});
const range = z.object({ low: quantity.optional(), high: quantity.optional() });
const period = z.object({ start: text });
const identifier = z.object({ system: text, value: text });
const reference = z.object({
  reference: text,
  type: text,
  display: text,
  identifier: identifier.optional(),
});

export const resourceSchema = z.object({
  resourceType: z.string({ error: 'expected the name of a FHIR resource type' }),
  id: text,
  contained: createArraySchema(z.unknown()),
});

export const bundleSchema = z.object({
  entry: createArraySchema(z.object({ fullUrl: text, resource: z.unknown().optional() })),
});

const eventSchema = z.object({
  effectiveDateTime: text,
  effectiveInstant: text,
  effectivePeriod: period.optional(),
  issued: text,
  performer: createArraySchema(reference),
  encounter: reference.optional(),
});

const resultSchema = z.object({
  code: concept.optional(),
  valueQuantity: quantity.optional(),
  valueCodeableConcept: concept.optional(),
  valueString: text,
  valueInteger: z.int().transform(String).optional(),
  interpretation: createArraySchema(concept),
  referenceRange: createArraySchema(range.extend({ type: concept.optional() })),
});

export const observationSchema = z.object({
  ...eventSchema.shape,
  ...resultSchema.shape,
  status: z.enum([
    'registered',
    'preliminary',
    'final',
    'amended',
    'corrected',
    'cancelled',
    'entered-in-error',
    'unknown',
  ] satisfies R4.Observation['status'][]),
  category: createArraySchema(concept),
  component: createArraySchema(resultSchema),
  hasMember: createArraySchema(reference),
});

export const reportSchema = eventSchema.extend({ result: createArraySchema(reference) });

const dosageSchema = z.object({
  sequence: z.int().optional(),
  text,
  additionalInstruction: createArraySchema(concept),
  extension: createArraySchema(z.object({ url: text, valueDuration: quantity.optional() })),
  timing: z
    .object({
      code: concept.optional(),
      repeat: z.object({ boundsDuration: quantity.optional() }).optional(),
    })
    .optional(),
  doseAndRate: createArraySchema(
    z.object({
      doseQuantity: quantity.optional(),
      doseRange: range.optional(),
      rateRatio: z
        .object({ numerator: quantity.optional(), denominator: quantity.optional() })
        .optional(),
    }),
  ),
});

export const medicationRequestSchema = z.object({
  status: z.enum([
    'active',
    'on-hold',
    'cancelled',
    'completed',
    'entered-in-error',
    'stopped',
    'draft',
    'unknown',
  ] satisfies R4.MedicationRequest['status'][]),
  intent: text,
  doNotPerform: z.boolean().optional(),
  authoredOn: text,
  medicationCodeableConcept: concept.optional(),
  medicationReference: reference.optional(),
  requester: reference.optional(),
  performer: reference.optional(),
  encounter: reference.optional(),
  dosageInstruction: createArraySchema(dosageSchema),
  dispenseRequest: z
    .object({ quantity: quantity.optional(), expectedSupplyDuration: quantity.optional() })
    .optional(),
});

export const medicationSchema = z.object({ code: concept.optional() });
export const organizationSchema = z.object({ name: text });
export const encounterSchema = z.object({ serviceProvider: reference.optional() });
export const subjectSchema = z.object({ subject: reference.optional() });
export const patientSchema = z.object({
  identifier: createArraySchema(identifier),
  name: createArraySchema(z.object({ text, family: text, given: createArraySchema(text) })),
  birthDate: text,
});

export type Concept = z.infer<typeof concept>;
export type Quantity = z.infer<typeof quantity>;
export type Identifier = z.infer<typeof identifier>;
export type Reference = z.infer<typeof reference>;
export type Result = z.infer<typeof resultSchema>;
export type Observation = z.infer<typeof observationSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Dosage = z.infer<typeof dosageSchema>;
export type MedicationRequest = z.infer<typeof medicationRequestSchema>;
