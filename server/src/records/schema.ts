import { z } from 'zod';
import { createCursorSchema } from '../http/pagination.ts';
import { idSchema, limitSchema, localDateSchema, timestampSchema } from '../http/schemas.ts';

/** The fields that every written record has. A single write takes its id from the path. */
export const inputVersionShape = {
  id: idSchema.optional(),
  updatedAt: timestampSchema.nullish(),
};

/** The fields that every returned record has. */
export const versionShape = { id: idSchema, updatedAt: timestampSchema };

export const idParamsSchema = z.object({ id: idSchema });

export const deletionQuerySchema = z.object({ deletedAt: timestampSchema.optional() });

export const listQueryShape = {
  profileId: idSchema,
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
  limit: limitSchema,
};

/** The query of a list in descending order of a timestamp, then id. */
export const timelineQuerySchema = z.object({
  ...listQueryShape,
  cursor: createCursorSchema(z.tuple([timestampSchema, idSchema])),
});

export type TimelineQuery = z.output<typeof timelineQuerySchema>;
