import { z } from 'zod';
import type { ClinicalKind, ClinicalRecordByKind } from '../domain/clinical.ts';
import { normalizeLinkCode } from '../domain/linkCodes.ts';
import { HttpError } from '../http/httpError.ts';
import { createPageSchema } from '../http/pagination.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { insertAuditEvents } from './auditRepository.ts';
import { findLinkedPatient } from './linkCodeRepository.ts';
import { listClinicalRecords } from './recordRepository.ts';
import {
  careWishSchema,
  clinicalParamsSchema,
  clinicalQuerySchema,
  prescriptionSchema,
  testResultSchema,
} from './schema.ts';

function defineClinicalRoute<Kind extends ClinicalKind>(
  kind: Kind,
  operationId: string,
  itemSchema: z.ZodType<ClinicalRecordByKind[Kind]>,
): Route {
  return defineRoute({
    method: 'get',
    path: `/clinical/{code}/${kind}`,
    operationId,
    summary: `List the ${kind} of a linked patient, newest first`,
    params: clinicalParamsSchema,
    query: clinicalQuerySchema,
    response: createPageSchema(itemSchema).extend({ patientName: z.string() }),
    errorStatuses: [404],
    async handle({ database, accountId, params, query }) {
      const code = normalizeLinkCode(params.code);
      const patient = code && (await findLinkedPatient(database, accountId, code));
      // One response for every cause, so that it does not reveal whether a code exists.
      if (!patient) {
        throw new HttpError(404, 'No profile of the account holds this valid link code');
      }
      await insertAuditEvents(database, {
        actor: `account:${accountId}`,
        action: `read-${kind}`,
        patientIds: [patient.id],
      });
      const page = await listClinicalRecords(database, kind, {
        patientId: patient.id,
        code,
        ...query,
      });
      return { ...page, patientName: patient.name };
    },
  });
}

export const clinicalRoutes: Route[] = [
  defineClinicalRoute('tests', 'listTestResults', testResultSchema),
  defineClinicalRoute('prescriptions', 'listPrescriptions', prescriptionSchema),
  defineClinicalRoute('care-wishes', 'listCareWishes', careWishSchema),
];
