import { randomInt } from 'node:crypto';
import type { Database, Queryable } from '../db/database.ts';
import { LINK_CODE_ALPHABET, normalizeLinkCode } from '../domain/linkCodes.ts';
import { OperatorError } from '../operatorError.ts';
import { insertAuditEvents, type Actor } from './auditRepository.ts';
import {
  findPatientsByCode,
  findPatientsByNumber,
  hasValidLinkCode,
  insertLinkCode,
  insertPatient,
  lockLinkCodes,
  revokePatientCode,
  type Patient,
} from './linkCodeRepository.ts';
import { normalizePatientNumber } from './patientNumber.ts';

export interface IssuedCode {
  patient: Patient;
  code: string;
}

function generateLinkCode(): string {
  return 'XXXX-XXXX-XXXX'.replace(/X/g, () =>
    LINK_CODE_ALPHABET.charAt(randomInt(LINK_CODE_ALPHABET.length)),
  );
}

/** The patient of `codeText`, in any case, width or spacing. Throws unless it was ever issued. */
export async function getPatientByCode(
  database: Queryable,
  codeText: string,
): Promise<Patient & { isRevoked: boolean }> {
  const code = normalizeLinkCode(codeText);
  if (code === null) {
    throw new OperatorError(`"${codeText}" is not a link code of the form XXXX-XXXX-XXXX.`);
  }
  const [patient] = await findPatientsByCode(database, [code]);
  if (!patient) throw new OperatorError(`Link code ${code} was never issued.`);
  return patient;
}

async function getPatientByNumber(database: Queryable, numberText: string): Promise<Patient> {
  const [patient] = await findPatientsByNumber(database, [normalizePatientNumber(numberText)]);
  if (!patient) throw new OperatorError(`No patient has the number ${numberText}.`);
  return patient;
}

/** Refuses an old code, so that a request with it cannot revoke the patient's current one. */
async function getPatientByLatestCode(database: Queryable, codeText: string): Promise<Patient> {
  const patient = await getPatientByCode(database, codeText);
  if (patient.isRevoked && (await hasValidLinkCode(database, patient.id))) {
    throw new OperatorError(
      `Link code ${codeText} has already been replaced. Name the current code, or use reissue-code --patient-number.`,
    );
  }
  return patient;
}

export function issueLinkCode(
  database: Database,
  request: { name: string; patientNumber: string | null; actor: Actor },
): Promise<IssuedCode> {
  const { name, actor } = request;
  const patientNumber = request.patientNumber && normalizePatientNumber(request.patientNumber);
  return database.transaction(async (transaction) => {
    const patient = await insertPatient(transaction, name, patientNumber);
    if (!patient) {
      throw new OperatorError(
        `Patient number ${request.patientNumber} is already registered. For a new code, use reissue-code --patient-number.`,
      );
    }
    const code = generateLinkCode();
    await insertLinkCode(transaction, patient.id, code);
    await insertAuditEvents(transaction, { actor, action: 'issue-code', patientIds: [patient.id] });
    return { patient, code };
  });
}

export function revokeLinkCode(
  database: Database,
  { code, actor }: { code: string; actor: Actor },
): Promise<Patient> {
  return database.transaction(async (transaction) => {
    await lockLinkCodes(transaction);
    const patient = await getPatientByCode(transaction, code);
    if (patient.isRevoked) return patient;
    await revokePatientCode(transaction, patient.id);
    await insertAuditEvents(transaction, {
      actor,
      action: 'revoke-code',
      patientIds: [patient.id],
    });
    return patient;
  });
}

export function reissueLinkCode(
  database: Database,
  request: ({ code: string } | { patientNumber: string }) & { actor: Actor },
): Promise<IssuedCode> {
  return database.transaction(async (transaction) => {
    await lockLinkCodes(transaction);
    const patient =
      'code' in request
        ? await getPatientByLatestCode(transaction, request.code)
        : await getPatientByNumber(transaction, request.patientNumber);
    const code = generateLinkCode();
    await revokePatientCode(transaction, patient.id);
    await insertLinkCode(transaction, patient.id, code);
    await insertAuditEvents(transaction, {
      actor: request.actor,
      action: 'reissue-code',
      patientIds: [patient.id],
    });
    return { patient, code };
  });
}
