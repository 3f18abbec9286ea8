import { z } from 'zod';
import { countRowCharacters, SUMMARY_LIMITS } from '../domain/visitSummary.ts';
import { createListSchema } from '../http/schemas.ts';
import { LANGUAGES } from '../languages.ts';

const SECTION_KINDS = [
  'medications',
  'asNeeded',
  'medicationChanges',
  'bloodPressure',
  'weight',
  'checks',
  'tests',
  'prescriptions',
  'careWishes',
] as const;

/** What a column holds. The screen and the PDF each derive their layout from it. */
const COLUMN_ROLES = ['title', 'text', 'value', 'unit', 'status', 'detail', 'count'] as const;

const MAX_COLUMN_COUNT = 7;
/** Each embedded glyph costs time and memory. Japanese has 2,136 kanji in general use. */
const MAX_DISTINCT_CHARACTER_COUNT = 3_000;

const labelSchema = z.string().max(SUMMARY_LIMITS.labelLength);
const measurementSchema = z.number().min(-1e6).max(1e6);

const cellSchema = z
  .object({
    text: z.string().max(SUMMARY_LIMITS.cellLength),
    emphasis: z.enum(['high', 'low', 'caution']).nullable(),
  })
  .meta({ id: 'SummaryCell' });

const rowSchema = z
  .object({
    cells: createListSchema(cellSchema, MAX_COLUMN_COUNT),
    note: z.string().max(SUMMARY_LIMITS.noteLength).nullable(),
  })
  .meta({ id: 'SummaryRow' });

const columnSchema = z
  .object({
    label: labelSchema,
    role: z.enum(COLUMN_ROLES),
    width: z.number().min(8).max(50).meta({ description: 'Relative to the other columns' }),
  })
  .meta({ id: 'SummaryColumn' });

const tableSchema = z
  .object({
    columns: createListSchema(columnSchema, MAX_COLUMN_COUNT),
    rows: createListSchema(rowSchema, SUMMARY_LIMITS.rowCount),
  })
  .refine(({ columns, rows }) => rows.every((row) => row.cells.length === columns.length))
  .refine(
    ({ rows }) =>
      rows.reduce((total, row) => total + countRowCharacters(row), 0) <= SUMMARY_LIMITS.tableLength,
    { params: { code: 'tooLong', max: SUMMARY_LIMITS.tableLength } },
  )
  .meta({ id: 'SummaryTable' });

const pointSchema = z.object({
  x: z.number().min(0).max(1).meta({ description: 'The position in the period' }),
  y: measurementSchema,
});

const chartSchema = z
  .object({
    description: labelSchema,
    xLabels: createListSchema(labelSchema, 5),
    yTicks: createListSchema(measurementSchema, 10).refine((ticks) => new Set(ticks).size > 1),
    series: createListSchema(
      z.object({
        label: labelSchema,
        points: createListSchema(pointSchema, SUMMARY_LIMITS.pointCount),
      }),
      2,
    ),
    reference: z
      .object({ label: labelSchema, values: createListSchema(measurementSchema, 2) })
      .nullable(),
  })
  .meta({ id: 'SummaryChart' });

const figureSchema = z
  .object({ label: labelSchema, value: labelSchema, unit: labelSchema, caption: labelSchema })
  .meta({ id: 'SummaryFigure' });

const sectionSchema = z
  .object({
    kind: z.enum(SECTION_KINDS),
    title: labelSchema,
    figures: createListSchema(figureSchema, 4),
    // The OpenAPI generator drops `.nullable()` from these named schemas.
    chart: z.union([chartSchema, z.null()]),
    table: z.union([tableSchema, z.null()]),
    notes: createListSchema(labelSchema, 4),
  })
  .meta({ id: 'SummarySection' });

/** A document that is ready for display: every text is already translated and formatted. */
export const visitSummarySchema = z
  .object({
    language: z.enum(LANGUAGES),
    title: labelSchema,
    personName: labelSchema,
    details: createListSchema(z.object({ label: labelSchema, value: labelSchema }), 4),
    sections: createListSchema(sectionSchema, SECTION_KINDS.length),
    footnote: labelSchema,
  })
  .refine((summary) => new Set(JSON.stringify(summary)).size <= MAX_DISTINCT_CHARACTER_COUNT, {
    params: { code: 'tooLong', max: MAX_DISTINCT_CHARACTER_COUNT },
    when: ({ issues }) => issues.length === 0,
  })
  .meta({ id: 'VisitSummary' });

export type VisitSummary = z.output<typeof visitSummarySchema>;
export type SummarySection = z.output<typeof sectionSchema>;
export type SummaryFigure = z.output<typeof figureSchema>;
export type SummaryChart = z.output<typeof chartSchema>;
export type SummaryTable = z.output<typeof tableSchema>;
export type SummaryColumn = z.output<typeof columnSchema>;
export type SummaryRow = z.output<typeof rowSchema>;
export type SummaryCell = z.output<typeof cellSchema>;
