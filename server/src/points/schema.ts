import { z } from 'zod';
import { POINT_REASONS } from '../domain/records.ts';
import { createCursorSchema } from '../http/pagination.ts';
import { idSchema, localDateSchema } from '../http/schemas.ts';
import { inputVersionShape, listQueryShape, versionShape } from '../records/schema.ts';

const reasonSchema = z.enum(POINT_REASONS);

export const pointEventInputSchema = z
  .object({
    ...inputVersionShape,
    profileId: idSchema,
    date: localDateSchema,
    reason: reasonSchema,
    points: z.int().nullish(),
  })
  .meta({ id: 'PointEventInput' });

export type PointEventInput = z.output<typeof pointEventInputSchema>;

export const pointEventSchema = z
  .object({
    ...versionShape,
    profileId: idSchema,
    date: localDateSchema,
    reason: reasonSchema,
    points: z.int(),
    sourceRef: idSchema.nullable(),
  })
  .meta({ id: 'PointEvent' });

export type PointEvent = z.output<typeof pointEventSchema>;

export const pointQuerySchema = z.object({
  ...listQueryShape,
  cursor: createCursorSchema(z.tuple([localDateSchema, reasonSchema])),
});

export type PointQuery = z.output<typeof pointQuerySchema>;
