import type { Source, SourceOmissions, SourceOptions, SourceRow } from '../import/sourceRows.ts';
import { OperatorError } from '../../operatorError.ts';
import { parseDocument } from './document.ts';
import { readMedicationRequest } from './medicationRequests.ts';
import { indexParentReports, readObservation } from './observations.ts';
import { assertSinglePatient } from './patients.ts';

/** Reads a FHIR R4 Bundle or single resource. Its rows name no patient; `--code` does. */
export function readFhir(text: string, options: SourceOptions): Source & { rows: SourceRow[] } {
  const document = parseDocument(text);
  const nodes = document.nodes.filter(
    ({ resourceType }) => resourceType === 'Observation' || resourceType === 'MedicationRequest',
  );
  if (nodes.length === 0) {
    throw new OperatorError('The file contains no Observation and no MedicationRequest.');
  }
  assertSinglePatient(document);

  const parentByNode = indexParentReports(document);
  const rows: SourceRow[] = [];
  const skippedResources: SourceOmissions['skippedResources'] = [];
  for (const node of nodes) {
    const { location } = node;
    const outcome =
      node.resourceType === 'Observation'
        ? readObservation(document, node, parentByNode.get(node), options)
        : readMedicationRequest(document, node, options);
    for (const row of outcome.rows) {
      rows.push({ ...row, location, linkCode: null, patientNumber: null });
    }
    if (outcome.skipReason) skippedResources.push({ location, reason: outcome.skipReason });
  }
  return { rows, ignoredColumns: [], skippedResources };
}
