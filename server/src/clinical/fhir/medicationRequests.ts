import type { SourceOptions } from '../import/sourceRows.ts';
import {
  readElements,
  resolveReference,
  type FhirDocument,
  type ResourceNode,
} from './document.ts';
import { readDayCount, readDose, readUsage } from './dosages.ts';
import {
  findOrganizationName,
  findServiceProviderName,
  getConceptText,
  isRetracted,
  readDate,
  requireElement,
  type ResourceOutcome,
} from './elements.ts';
import { medicationRequestSchema, medicationSchema, type MedicationRequest } from './schemas.ts';

function findDrugName(
  document: FhirDocument,
  node: ResourceNode,
  { medicationCodeableConcept, medicationReference }: MedicationRequest,
): string | undefined {
  const medication = resolveReference(document, node, medicationReference);
  return (
    getConceptText(medicationCodeableConcept) ??
    (medication && getConceptText(readElements(medication, medicationSchema).code)) ??
    medicationReference?.display
  );
}

/** `completed` is no reason: JP-CLINS gives that status to every prescription. */
function findSkipReason({ status, intent, doNotPerform }: MedicationRequest): string | undefined {
  if (status === 'draft') return 'status is draft';
  if (intent === 'proposal' || intent === 'plan') return `intent is ${intent}`;
  return doNotPerform ? 'doNotPerform is true' : undefined;
}

export function readMedicationRequest(
  document: FhirDocument,
  node: ResourceNode,
  options: SourceOptions,
): ResourceOutcome {
  const request = readElements(node, medicationRequestSchema);
  const skipReason = findSkipReason(request);
  if (skipReason !== undefined) return { rows: [], skipReason };

  const drugName = findDrugName(document, node, request);
  const isRetraction = isRetracted(request.status);
  const retractionReason = `status is ${request.status}`;
  if (isRetraction && !(drugName && request.authoredOn)) {
    return { rows: [], skipReason: retractionReason };
  }
  const key = {
    prescribedOn: readDate(node, 'authoredOn', request.authoredOn),
    drugName: requireElement(node, 'medicationCodeableConcept.text', drugName),
    institution:
      findOrganizationName(document, node, [request.requester, request.performer]) ??
      findServiceProviderName(document, node, request.encounter) ??
      options.institution,
  };
  if (isRetraction) {
    return {
      rows: [{ kind: 'prescriptions', isRetraction, fields: key }],
      skipReason: retractionReason,
    };
  }
  const dosage = {
    dose: readDose(request),
    usage: readUsage(request),
    days: readDayCount(request),
  };
  return { rows: [{ kind: 'prescriptions', isRetraction, fields: { ...key, ...dosage } }] };
}
