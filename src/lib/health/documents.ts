import { z } from 'zod';

import { isLocalDate } from '../../../server/src/domain/dates';
import { VITAL_TYPES, type VitalType } from '../../../server/src/domain/records';
import type { DocumentKey } from '../storage/types';

const linkSchema = z.object({
  /** Unreadable types that the user has chosen to leave so. */
  dismissedTypes: z.array(z.enum(VITAL_TYPES)),
});

const cursorSchema = z.object({
  /** No record that this installation imported is older. */
  firstReadDate: z.string().refine(isLocalDate),
  nextReadDate: z.string().refine(isLocalDate),
  deletionToken: z.string(),
  /**
   * For an aggregated type, the value that this installation last read for each `externalId`.
   * A record with any other value came from another phone.
   */
  ownValues: z.record(z.string(), z.number()),
});

export type HealthLink = z.infer<typeof linkSchema>;
export type ImportCursor = z.infer<typeof cursorSchema>;
export type OwnValues = ImportCursor['ownValues'];

/** Present while this installation is connected. Each phone of an account connects by itself. */
export const HEALTH_LINK_KEY: DocumentKey<HealthLink> = {
  name: 'health-link',
  profileId: null,
  schema: linkSchema,
};

export function getCursorKey(type: VitalType): DocumentKey<ImportCursor> {
  return { name: `health-cursor-${type}`, profileId: null, schema: cursorSchema };
}
