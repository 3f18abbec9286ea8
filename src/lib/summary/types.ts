import type { i18n as I18n } from 'i18next';

import type { ApiSchemas } from '../../api/types';
import type { Formatter } from '../../i18n/formatter';
import type { Language } from '../../i18n/resources';
import type { LocalDateTime } from '../medication/doseTiming';

/** The display-ready document that the screen renders and the server lays out as a PDF. */
export type VisitSummary = ApiSchemas['VisitSummary'];
export type SummarySection = ApiSchemas['SummarySection'];
export type SummaryFigure = ApiSchemas['SummaryFigure'];
export type SummaryChart = ApiSchemas['SummaryChart'];
export type SummaryColumn = ApiSchemas['SummaryColumn'];
export type SummaryRow = ApiSchemas['SummaryRow'];
export type SummaryCell = ApiSchemas['SummaryCell'];

export interface SummaryContext {
  /** The language of the document, which can differ from the current language of `i18n`. */
  language: Language;
  i18n: I18n;
  formatter: Formatter;
  now: LocalDateTime;
}
