import type { i18n as I18n } from 'i18next';

import type { components } from '../../api/schema';
import type { Formatter } from '../../i18n/formatter';
import type { Language } from '../../i18n/resources';
import type { LocalDateTime } from '../medication/doseTiming';

type Schemas = components['schemas'];

/** The display-ready document that the screen renders and the server lays out as a PDF. */
export type VisitSummary = Schemas['VisitSummary'];
export type SummarySection = Schemas['SummarySection'];
export type SummaryFigure = Schemas['SummaryFigure'];
export type SummaryChart = Schemas['SummaryChart'];
export type SummaryColumn = Schemas['SummaryColumn'];
export type SummaryRow = Schemas['SummaryRow'];
export type SummaryCell = Schemas['SummaryCell'];

export interface SummaryContext {
  /** The language of the document, which can differ from the current language of `i18n`. */
  language: Language;
  i18n: I18n;
  formatter: Formatter;
  now: LocalDateTime;
}
