import { INK, PAGE_MARGIN, TONE_INK, TYPE_SIZE } from './paper';
import type { Report, ReportCell, ReportColumn, ReportTable, ReportTotal } from './report';

/** What `markup` made, which it will not escape a second time. */
class Markup {
  constructor(readonly source: string) {}
}

type Content = string | number | null | Markup | Markup[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  return String(content ?? '').replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** Every value is escaped unless it came from this same tag, so none can be forgotten. */
const markup = (parts: TemplateStringsArray, ...values: Content[]) =>
  new Markup(parts.map((part, index) => part + sourceOf(values[index] ?? null)).join(''));

const styles = ({ paper }: Report, pageMargin: number) => `
@page {
  size: ${paper.width}pt ${paper.height}pt; margin: ${pageMargin}pt;
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: ${TYPE_SIZE.small}pt Helvetica, Arial, sans-serif; color: ${INK.muted};
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: ${TYPE_SIZE.body}pt/1.3 Helvetica, Arial, sans-serif; color: ${INK.text};
  overflow-wrap: break-word; -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
h1 { font-size: ${TYPE_SIZE.period}pt; }
h2 { font-size: ${TYPE_SIZE.heading}pt; margin: 22pt 0 3pt; }
h2, .caption, thead { page-break-after: avoid; }
tr, .short { page-break-inside: avoid; }
.title { color: ${INK.accent}; font-weight: bold; }
.muted, .caption, .part { color: ${INK.muted}; }
.small { font-size: ${TYPE_SIZE.small}pt; }
.notice { margin-top: 10pt; }
.totals { display: flex; margin: 16pt -5pt 0; }
.totals div { flex: 1; min-width: 0; margin: 0 5pt; padding: 12pt; border-radius: 10pt; background: ${INK.card}; }
.totals strong { display: block; margin: 2pt 0; font-size: ${TYPE_SIZE.amount}pt; }
.totals .long { font-size: ${TYPE_SIZE.heading}pt; }
table { width: 100%; table-layout: fixed; border-collapse: separate; border-spacing: 0; }
th, td { padding: 4pt 8pt 4pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${INK.rule}; }
th { font-size: ${TYPE_SIZE.small}pt; color: ${INK.muted}; border-color: ${INK.muted}; }
.right { padding-right: 0; text-align: right; }
.part td:first-child { padding-left: 12pt; }
.total { font-weight: bold; page-break-before: avoid; }
.total td { border: 0; }
.bar { height: 7pt; min-width: 7pt; margin-top: 2.5pt; border-radius: 3.5pt; background: ${INK.accent}; }
.good { color: ${TONE_INK.good}; }
.bad { color: ${TONE_INK.bad}; }`;

/** An amount of more characters than this would not fit its card in the large type. */
const LONG_AMOUNT = 15;
/** A table of no more rows than this moves to the next page whole. */
const SHORT_TABLE = 4;

const totalHtml = ({ label, amount, change, previous, tone }: ReportTotal) => markup`
<div><p class="muted">${label}</p>
<strong class="${amount.length > LONG_AMOUNT ? 'long' : ''}">${amount}</strong>
<p class="small ${tone}">${change}</p><p class="small muted">${previous}</p></div>`;

function cellHtml({ text, tone = 'plain', bar }: ReportCell, column: ReportColumn | undefined) {
  const content =
    bar === undefined
      ? markup`<bdi>${text}</bdi>`
      : markup`<div class="bar" style="width:${(bar * 100).toFixed(1)}%"></div>`;
  return markup`<td class="${column?.align ?? 'left'} ${tone}">${content}</td>`;
}

function tableHtml({ title, caption, columns, rows }: ReportTable) {
  const head = columns.map(
    ({ label, width, align }) => markup`<th class="${align}" style="width:${width}%">${label}</th>`,
  );
  const body = rows.map(({ level, cells }) => {
    return markup`<tr class="${level}">${cells.map((cell, i) => cellHtml(cell, columns[i]))}</tr>`;
  });
  return markup`
<section class="${rows.length <= SHORT_TABLE ? 'short' : ''}"><h2>${title}</h2>
${caption && markup`<p class="caption">${caption}</p>`}
${rows.length ? markup`<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>` : null}
</section>`;
}

/** A whole document that loads nothing. Pass a `pageMargin` of 0 when the printer adds its own. */
export const reportHtml = (report: Report, pageMargin = PAGE_MARGIN): string =>
  markup`<!doctype html>
<html lang="${report.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${report.title} · ${report.period}</title>
<style>${new Markup(styles(report, pageMargin))}</style></head><body>
<p class="title">${report.title}</p><h1>${report.period}</h1><p class="muted">${report.byline}</p>
<div class="totals">${report.totals.map(totalHtml)}</div>
${report.notice && markup`<p class="notice muted">${report.notice}</p>`}
${report.tables.map(tableHtml)}
</body></html>`.source;
