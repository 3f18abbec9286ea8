// The entry point of the render process: a validated document on stdin, the PDF on stdout.
import { json } from 'node:stream/consumers';
import type { VisitSummary } from '../schema.ts';
import { renderSummary } from './renderSummary.ts';

const summary = (await json(process.stdin)) as VisitSummary;
process.stdout.write(await renderSummary(summary));
