import { getLocalDate, isLocalDate } from '../../domain/dates.ts';
import type { LocalDate } from '../../domain/records.ts';
import type { SourceRow } from '../import/sourceRows.ts';
import { OperatorError } from '../../operatorError.ts';
import {
  readElements,
  resolveReference,
  toRelativeAddress,
  type FhirDocument,
  type ResourceNode,
} from './document.ts';
import { encounterSchema, organizationSchema, type Concept, type Reference } from './schemas.ts';

/** JP-CLINS requires a code, and defines these for a drug and a usage that have none. */
const PLACEHOLDER_CODES = ['NOCODED', '0X0XXXXXXXXX0000'];

/** What one resource yields. A retracted resource has both rows and a reason. */
export interface ResourceOutcome {
  rows: Pick<SourceRow, 'kind' | 'isRetraction' | 'fields'>[];
  skipReason?: string;
}

export function isRetracted(status: string): boolean {
  return status === 'cancelled' || status === 'entered-in-error';
}

export function getCodingDisplay(concept: Concept | undefined): string | undefined {
  return concept?.coding.find(
    ({ code = '', display }) => display && !PLACEHOLDER_CODES.includes(code),
  )?.display;
}

export function getConceptText(concept: Concept | undefined): string | undefined {
  return concept?.text ?? getCodingDisplay(concept);
}

export function hasCode(concept: Concept, code: string): boolean {
  return concept.coding.some((coding) => coding.code === code);
}

export function requireElement<T>(node: ResourceNode, name: string, value: T | undefined): T {
  if (value === undefined) throw new OperatorError(`${node.location}.${name}: no value is given.`);
  return value;
}

/** The date as written. Converting to UTC would move a morning in Japan to the day before. */
export function readDate(node: ResourceNode, name: string, dateTime?: string): LocalDate {
  const date = getLocalDate(requireElement(node, name, dateTime));
  if (isLocalDate(date)) return date;
  throw new OperatorError(`${node.location}.${name}: "${dateTime}" is not a full calendar date.`);
}

function getOrganizationName(
  document: FhirDocument,
  source: ResourceNode,
  reference: Reference,
): string | undefined {
  const target = resolveReference(document, source, reference);
  const [addressType] = toRelativeAddress(reference.reference ?? '').split('/');
  if ((target?.resourceType ?? reference.type ?? addressType) !== 'Organization') return undefined;
  return (target && readElements(target, organizationSchema).name) ?? reference.display;
}

/** The name of the first Organization among `references`. Practitioners are ignored. */
export function findOrganizationName(
  document: FhirDocument,
  source: ResourceNode,
  references: (Reference | undefined)[],
): string | undefined {
  return references
    .map((reference) => reference && getOrganizationName(document, source, reference))
    .find((name) => name !== undefined);
}

export function findServiceProviderName(
  document: FhirDocument,
  source: ResourceNode,
  encounterReference: Reference | undefined,
): string | undefined {
  const encounter = resolveReference(document, source, encounterReference);
  if (!encounter) return undefined;
  const { serviceProvider } = readElements(encounter, encounterSchema);
  // A service provider is always an Organization, so its reference need not say so.
  return getOrganizationName(document, encounter, { ...serviceProvider, type: 'Organization' });
}
