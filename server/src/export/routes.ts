import { z } from 'zod';
import { createConcurrencyLimit } from '../http/concurrencyLimit.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.ts';
import { idParamsSchema } from '../records/schema.ts';
import { exportProfile } from './service.ts';

// Node.js allows a pending write one extra period, so a stalled download ends within twice this.
const STALL_TIMEOUT_MS = 60_000;

const FILE_TYPES = {
  csv: { fileName: 'ayumi-records.zip', mediaType: 'application/zip' },
  fhir: { fileName: 'ayumi-records.json', mediaType: 'application/fhir+json' },
};

// An export holds one of the pool's ten connections for as long as its client takes.
const withExportLimit = createConcurrencyLimit({
  maxPerAccount: 2,
  maxTotal: 4,
  retryDelayMs: 30_000,
});

/** A client that cancels its download is not a server error. */
function ignoreClientDisconnect(error: NodeJS.ErrnoException): void {
  const codes = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];
  if (!codes.includes(error.code ?? '')) throw error;
}

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/profiles/{id}/export',
    operationId: 'exportProfile',
    summary: "Download a profile's records as a ZIP of CSV files or as a FHIR R4 Bundle",
    params: idParamsSchema,
    query: z.object({
      format: z.enum(['csv', 'fhir']),
      language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
    }),
    contentType: 'application/*',
    errorStatuses: [404],
    async handle({ database, accountId, params, query, response }) {
      const { fileName, mediaType } = FILE_TYPES[query.format];
      response.attachment(fileName).type(mediaType);
      response.setTimeout(STALL_TIMEOUT_MS, () => response.destroy());
      await withExportLimit(accountId, () =>
        exportProfile(database, { accountId, profileId: params.id, ...query }, response),
      ).catch(ignoreClientDisconnect);
    },
  }),
];
