import type { ImportReport } from './importFile.ts';

const MAX_LISTED_SKIP_COUNT = 20;

export function formatReport(report: ImportReport): string {
  const { importId, patients, counts, ignoredColumns, skippedResources } = report;
  const unlistedCount = skippedResources.length - MAX_LISTED_SKIP_COUNT;
  return [
    importId === null ? 'Dry run: nothing was changed.' : `Import id: ${importId}`,
    patients.length === 1 ? `Patient: ${patients[0]?.name}` : `Patients: ${patients.length}`,
    `Added: ${counts.added}`,
    `Updated: ${counts.updated}`,
    `Unchanged: ${counts.unchanged}`,
    `Removed: ${counts.removed}`,
    `Skipped: ${counts.skipped}`,
    ...skippedResources
      .slice(0, MAX_LISTED_SKIP_COUNT)
      .map(({ location, reason }) => `  ${location}: ${reason}`),
    ...(unlistedCount > 0 ? [`  and ${unlistedCount} more`] : []),
    ...(ignoredColumns.length > 0 ? [`Ignored columns: ${ignoredColumns.join(', ')}`] : []),
  ].join('\n');
}
