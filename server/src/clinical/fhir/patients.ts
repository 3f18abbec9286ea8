import { OperatorError } from '../../operatorError.ts';
import {
  readElements,
  resolveReference,
  toRelativeAddress,
  type FhirDocument,
  type ResourceNode,
} from './document.ts';
import { patientSchema, subjectSchema, type Identifier } from './schemas.ts';

const SUBJECT_RESOURCE_TYPES = ['Observation', 'MedicationRequest', 'DiagnosticReport'];

/** Two mentions are of one patient when they share a key. */
interface PatientMention {
  location: string;
  keys: string[];
}

function listIdentifierKeys(identifiers: Identifier[]): string[] {
  return identifiers.flatMap(({ system = '', value }) => (value ? [`${system}|${value}`] : []));
}

function listPatientKeys(node: ResourceNode): string[] {
  const { identifier, name, birthDate } = readElements(node, patientSchema);
  const keys = [...node.addresses, ...listIdentifierKeys(identifier)];
  return keys.length > 0 ? keys : [JSON.stringify([name, birthDate])];
}

function listSubjectKeys(document: FhirDocument, node: ResourceNode): string[] {
  const { subject } = readElements(node, subjectSchema);
  const patient = resolveReference(document, node, subject);
  if (patient?.resourceType === 'Patient') return listPatientKeys(patient);
  const { reference, identifier, display } = subject ?? {};
  const keys = listIdentifierKeys(identifier ? [identifier] : []);
  if (reference) keys.push(toRelativeAddress(reference));
  return keys.length === 0 && display ? [display] : keys;
}

function listMentions(document: FhirDocument): PatientMention[] {
  return document.nodes.map((node) => {
    const { resourceType, location } = node;
    if (resourceType === 'Patient') return { location, keys: listPatientKeys(node) };
    const hasSubject = SUBJECT_RESOURCE_TYPES.includes(resourceType);
    const keys = hasSubject ? listSubjectKeys(document, node) : [];
    return { location: `${location}.subject`, keys };
  });
}

/** A mention that shares no key with the one that has the most keys. */
function findUnrelatedMention(mentions: PatientMention[]): PatientMention | undefined {
  const sorted = mentions
    .filter(({ keys }) => keys.length > 0)
    .sort((left, right) => right.keys.length - left.keys.length);
  const knownKeys = new Set(sorted[0]?.keys);
  return sorted.find(({ keys }) => !keys.some((key) => knownKeys.has(key)));
}

export function assertSinglePatient(document: FhirDocument): void {
  const patients = document.nodes
    .filter((node) => node.resourceType === 'Patient')
    .map((node) => ({ location: node.location, ...readElements(node, patientSchema) }));
  // Two documents can each have a Patient/1, so a shared id does not outweigh two identifiers.
  const identifierMentions = patients.map(({ location, identifier }) => ({
    location,
    keys: listIdentifierKeys(identifier),
  }));
  // Relatives can share an insurance number, so a shared key does not outweigh two birth dates.
  const birthDateMentions = patients.map(({ location, birthDate }) => ({
    location,
    keys: birthDate === undefined ? [] : [birthDate],
  }));
  const otherPatient =
    findUnrelatedMention(listMentions(document)) ??
    findUnrelatedMention(identifierMentions) ??
    findUnrelatedMention(birthDateMentions);
  if (otherPatient) {
    throw new OperatorError(
      `${otherPatient.location}: this is a second patient. A FHIR file must hold one patient.`,
    );
  }
}
