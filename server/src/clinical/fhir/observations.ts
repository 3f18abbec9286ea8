import type { SourceOptions } from '../import/sourceRows.ts';
import {
  readElements,
  resolveReference,
  type FhirDocument,
  type ResourceNode,
} from './document.ts';
import {
  findOrganizationName,
  findServiceProviderName,
  getConceptText,
  hasCode,
  isRetracted,
  readDate,
  requireElement,
  type ResourceOutcome,
} from './elements.ts';
import { readResultValues } from './resultValues.ts';
import { observationSchema, reportSchema, type Observation, type Report } from './schemas.ts';

const IMPORTED_STATUSES = ['final', 'amended', 'corrected'];

interface ParentReport {
  node: ResourceNode;
  report: Report;
}

/** The DiagnosticReport of each Observation that one lists, directly or as a panel's member. */
export function indexParentReports(document: FhirDocument): Map<ResourceNode, ParentReport> {
  const parentByNode = new Map<ResourceNode, ParentReport>();
  for (const node of document.nodes) {
    if (node.resourceType !== 'DiagnosticReport') continue;
    const report = readElements(node, reportSchema);
    const queue = report.result.map((reference) => resolveReference(document, node, reference));
    for (const result of queue) {
      if (result?.resourceType !== 'Observation' || parentByNode.has(result)) continue;
      parentByNode.set(result, { node, report });
      const { hasMember } = readElements(result, observationSchema);
      queue.push(...hasMember.map((reference) => resolveReference(document, result, reference)));
    }
  }
  return parentByNode;
}

function getEffectiveTime(event: Observation | Report | undefined): string | undefined {
  return event?.effectiveDateTime ?? event?.effectivePeriod?.start ?? event?.effectiveInstant;
}

function findInstitution(
  document: FhirDocument,
  node: ResourceNode,
  observation: Observation,
  parent: ParentReport | undefined,
): string | undefined {
  return (
    findOrganizationName(document, node, observation.performer) ??
    (parent && findOrganizationName(document, parent.node, parent.report.performer)) ??
    findServiceProviderName(document, node, observation.encounter) ??
    (parent && findServiceProviderName(document, parent.node, parent.report.encounter))
  );
}

export function readObservation(
  document: FhirDocument,
  node: ResourceNode,
  parent: ParentReport | undefined,
  options: SourceOptions,
): ResourceOutcome {
  const observation = readElements(node, observationSchema);
  const { status, category, component, issued } = observation;
  const results = [observation, ...component];
  const institution = findInstitution(document, node, observation, parent) ?? options.institution;
  const dateTime =
    getEffectiveTime(observation) ??
    getEffectiveTime(parent?.report) ??
    issued ??
    parent?.report.issued;
  const readTestDate = (): string => readDate(node, 'effectiveDateTime', dateTime);

  if (isRetracted(status)) {
    const rows = results.flatMap((result): ResourceOutcome['rows'] => {
      const item = getConceptText(result.code);
      if (item === undefined || dateTime === undefined) return [];
      const fields = { testDate: readTestDate(), institution, item };
      return [{ kind: 'tests', isRetraction: true, fields }];
    });
    return { rows, skipReason: `status is ${status}` };
  }
  if (!IMPORTED_STATUSES.includes(status)) return { rows: [], skipReason: `status is ${status}` };
  if (category.length > 0 && !category.some((concept) => hasCode(concept, 'laboratory'))) {
    return { rows: [], skipReason: 'category is not laboratory' };
  }

  const rows = results.flatMap((result): ResourceOutcome['rows'] => {
    const values = readResultValues(result);
    if (values === null) return [];
    const item = requireElement(node, 'code.text', getConceptText(result.code));
    const fields = { testDate: readTestDate(), institution, item, ...values };
    return [{ kind: 'tests', isRetraction: false, fields }];
  });
  return rows.length > 0 ? { rows } : { rows, skipReason: 'no quantity, concept or text value' };
}
