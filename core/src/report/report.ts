import type { Language } from '../account/language';
import type { Paper } from './paper';

/** Whether a figure is welcome. Its sign or its words always say so too. */
export type Tone = 'plain' | 'good' | 'bad';

export interface ReportTotal {
  label: string;
  amount: string;
  /** "+$50.00 (+50%)" */
  change: string;
  /** "December: $100.00" */
  previous: string;
  tone: Tone;
}

export interface ReportColumn {
  label: string;
  /** Percent of the table's width. */
  width: number;
  align: 'left' | 'right';
}

export interface ReportCell {
  text: string;
  tone?: Tone;
  /** A bar, from 0 to 1, drawn in place of text. */
  bar?: number;
}

export interface ReportRow {
  /** A `part` is a subcategory, under the line that it belongs to. */
  level: 'line' | 'part' | 'total';
  cells: ReportCell[];
}

export interface ReportTable {
  title: string;
  /** A sentence under the title. It is all that an empty table shows. */
  caption: string | null;
  columns: ReportColumn[];
  rows: ReportRow[];
}

/** A month's report with every word and figure already written. Renderers only lay it out. */
export interface Report {
  language: Language;
  fileName: string;
  paper: Paper;
  title: string;
  period: string;
  byline: string;
  totals: ReportTotal[];
  /** Says that the month is unfinished, and how its days so far compare. */
  notice: string | null;
  tables: ReportTable[];
}
