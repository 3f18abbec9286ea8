import { resolve } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import type { Database } from '../db/database.ts';
import { OperatorError } from '../operatorError.ts';
import type { Actor } from './auditRepository.ts';
import { findTextError } from './import/fieldRules.ts';
import { formatReport } from './import/formatReport.ts';
import { importFile } from './import/importFile.ts';
import { removeImport } from './import/removeImport.ts';
import {
  issueLinkCode,
  reissueLinkCode,
  revokeLinkCode,
  type IssuedCode,
} from './linkCodeService.ts';

const PROGRESS_INTERVAL_ROWS = 20_000;

interface ProgramContext {
  actor: Actor;
  /** The directory against which a relative file path resolves. */
  workingDirectory: string;
  withDatabase<T>(work: (database: Database) => Promise<T>): Promise<T>;
}

function parseText(argument: string): string {
  const text = argument.trim();
  const cause = text === '' ? 'the text is empty' : findTextError(text);
  if (cause !== null) throw new InvalidArgumentError(`Cause: ${cause}.`);
  return text;
}

function parseImportId(argument: string): number {
  if (/^\d{1,15}$/.test(argument)) return Number(argument);
  throw new InvalidArgumentError('Expected the number that import printed.');
}

/** Scripts rely on the code being the last line of standard output. */
function printIssuedCode({ patient, code }: IssuedCode): void {
  console.log(`Link code for ${patient.name}:\n${code}`);
}

function printProgress(rowCount: number): void {
  if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
    console.error(`Read ${rowCount.toLocaleString('en')} rows`);
  }
}

function selectPatient(
  code: string | undefined,
  patientNumber: string | undefined,
): { code: string } | { patientNumber: string } {
  if (code !== undefined && patientNumber === undefined) return { code };
  if (code === undefined && patientNumber !== undefined) return { patientNumber };
  throw new OperatorError('Give either the current code or --patient-number.');
}

function addCodeCommands(program: Command, { actor, withDatabase }: ProgramContext): void {
  program
    .command('issue-code')
    .description('register a patient and print the new link code as the last line')
    .requiredOption('--name <name>', 'the name that the app shows to the code holder', parseText)
    .option('--patient-number <number>', "the network's permanent patient number", parseText)
    .action(async (options: { name: string; patientNumber?: string }) => {
      const request = { name: options.name, patientNumber: options.patientNumber ?? null, actor };
      printIssuedCode(await withDatabase((database) => issueLinkCode(database, request)));
    });

  program
    .command('revoke-code')
    .description('make a link code stop working at once; the data stays')
    .argument('<code>', 'the link code')
    .action(async (code: string) => {
      const patient = await withDatabase((database) => revokeLinkCode(database, { code, actor }));
      console.log(`This link code of ${patient.name} is revoked.`);
    });

  program
    .command('reissue-code')
    .description('revoke a link code and print a new one for the same patient and data')
    .argument('[code]', 'the current link code')
    .option('--patient-number <number>', 'names the patient when the code is lost', parseText)
    .action(async (code: string | undefined, options: { patientNumber?: string }) => {
      const request = { ...selectPatient(code, options.patientNumber), actor };
      printIssuedCode(await withDatabase((database) => reissueLinkCode(database, request)));
    });
}

function addImportCommands(program: Command, context: ProgramContext): void {
  const { actor, workingDirectory, withDatabase } = context;
  program
    .command('import')
    .description('load a CSV or FHIR R4 JSON file, whole or not at all')
    .argument('<file>', 'test results, prescriptions or care wishes; at most 200 MB')
    .option('--code <code>', 'the patient; required for FHIR and for CSV without a patient column')
    .option('--institution <name>', 'the institution of rows that name none', parseText)
    .option('--dry-run', 'check the file and print the counts, but change nothing')
    .action(
      async (file: string, options: { code?: string; institution?: string; dryRun?: boolean }) => {
        const request = {
          filePath: resolve(workingDirectory, file),
          code: options.code,
          institution: options.institution,
          isDryRun: options.dryRun,
          actor,
          onProgress: printProgress,
        };
        console.log(formatReport(await withDatabase((database) => importFile(database, request))));
      },
    );

  program
    .command('remove-import')
    .description('delete the rows that an import wrote and restore those that it replaced')
    .argument('<id>', 'the id that import printed', parseImportId)
    .action(async (importId: number) => {
      const { deleted, restored } = await withDatabase((database) =>
        removeImport(database, { importId, actor }),
      );
      console.log(`Removed import ${importId}.\nDeleted: ${deleted}\nRestored: ${restored}`);
    });
}

export function createProgram(context: ProgramContext): Command {
  const program = new Command('clinical')
    .description('Manage link codes and clinical data in the database that DATABASE_URL names.')
    .showHelpAfterError('Add --help for the usage.');
  addCodeCommands(program, context);
  addImportCommands(program, context);
  return program;
}
