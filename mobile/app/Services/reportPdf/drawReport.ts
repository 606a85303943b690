import { INK, PAGE_MARGIN, TONE_INK, TYPE_SIZE } from '@planner/core/report/paper';
import type { Report, ReportTotal } from '@planner/core/report/report';
// The CommonJS build: under Metro, the other one loads a tslib entry that throws.
import { PDFDocument } from 'pdf-lib/cjs';

import { drawTable } from './drawTable';
import { PageFlow } from './pageFlow';
import { Typesetter } from './typesetter';

const CARD = { gap: 10, padding: 12, radius: 10, lineGap: 1.5 };
const SPACE = { aboveTotals: 16, aboveNotice: 10, aboveFooter: 14 };
const MUTED = { size: TYPE_SIZE.body, ink: INK.muted };
const SMALL = { size: TYPE_SIZE.small, ink: INK.muted };

async function drawTotals(flow: PageFlow, totals: ReportTotal[]): Promise<void> {
  const width = (flow.width - CARD.gap * (totals.length - 1)) / totals.length;
  const textWidth = width - 2 * CARD.padding;
  const large = { size: TYPE_SIZE.amount, ink: INK.text, isBold: true };
  const widest = Math.max(...totals.map(({ amount }) => flow.typesetter.widthOf(amount, large)));
  const fitted = {
    ...large,
    size: Math.min(large.size, Math.floor((large.size * textWidth) / widest)),
  };

  const cards = totals.map(({ label, amount, change, previous, tone }, index) => {
    const left = index * (width + CARD.gap);
    const box = { left: left + CARD.padding, width: textWidth };
    const blocks = [
      flow.set(label, MUTED, box),
      flow.set(amount, fitted, box),
      flow.set(change, { ...SMALL, ink: TONE_INK[tone] }, box),
      flow.set(previous, SMALL, box),
    ];
    return { left, blocks, height: blocks.reduce((sum, b) => sum + b.height + CARD.lineGap, 0) };
  });

  const height = Math.max(...cards.map((card) => card.height)) + 2 * CARD.padding - CARD.lineGap;
  for (const { left, blocks } of cards) {
    flow.card({ left, width }, height, CARD.radius, INK.card);
    let top = flow.top + CARD.padding;
    for (const block of blocks) {
      await flow.draw(block, top);
      top += block.height + CARD.lineGap;
    }
  }
  flow.top += height;
}

/** The report as a PDF file's bytes, laid out like the phone's HTML. */
export async function drawReport(report: Report): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const name = `${report.title} · ${report.period}`;
  pdf.setTitle(name, { showInWindowTitleBar: true });
  pdf.setLanguage(report.language);
  const flow = new PageFlow(pdf, report.paper, await Typesetter.of(pdf));

  await flow.add(flow.set(report.title, { size: TYPE_SIZE.body, ink: INK.accent, isBold: true }));
  await flow.add(flow.set(report.period, { size: TYPE_SIZE.period, ink: INK.text, isBold: true }));
  await flow.add(flow.set(report.byline, MUTED));
  flow.top += SPACE.aboveTotals;
  await drawTotals(flow, report.totals);
  if (report.notice) {
    flow.top += SPACE.aboveNotice;
    await flow.add(flow.set(report.notice, MUTED));
  }
  for (const table of report.tables) await drawTable(flow, table);

  const pages = pdf.getPages();
  const footerTop = report.paper.height - PAGE_MARGIN + SPACE.aboveFooter;
  const rightEnd = { left: 0, width: flow.width, align: 'right' } as const;
  for (const [index, page] of pages.entries()) {
    flow.page = page;
    await flow.draw(flow.set(name, SMALL), footerTop);
    await flow.draw(flow.set(`${index + 1} / ${pages.length}`, SMALL, rightEnd), footerTop);
  }
  return pdf.save();
}
