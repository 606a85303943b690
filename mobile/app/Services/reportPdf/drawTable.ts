import { INK, TONE_INK, TYPE_SIZE } from '@planner/core/report/paper';
import type { ReportColumn, ReportRow, ReportTable } from '@planner/core/report/report';

import type { PageFlow, TextBlock, TextBox } from './pageFlow';

const SPACE = { aboveTitle: 22, belowTitle: 3, row: 4, gutter: 8, indent: 12 };
const RULE = 0.5;
const BAR = 7;
/** A title is never left at the foot of a page with fewer rows than this under it. */
const ROWS_KEPT_WITH_TITLE = 3;

interface SetRow {
  cells: { block: TextBlock; bar?: number }[];
  height: number;
  ruleInk: string | null;
}

function boxesOf(columns: ReportColumn[], tableWidth: number): TextBox[] {
  let left = 0;
  return columns.map(({ width: percent, align }) => {
    const width = (tableWidth * percent) / 100;
    left += width;
    return { left: left - width, width: width - (align === 'left' ? SPACE.gutter : 0), align };
  });
}

const rowOf = (cells: SetRow['cells'], ruleInk: string | null): SetRow => ({
  cells,
  ruleInk,
  height: Math.max(...cells.map(({ block }) => block.height)) + 2 * SPACE.row + RULE,
});

function setRow(flow: PageFlow, { level, cells }: ReportRow, boxes: TextBox[]): SetRow {
  const plainInk = level === 'part' ? INK.muted : INK.text;
  const set = boxes.map((box, index) => {
    const { text = '', tone = 'plain', bar } = cells[index] ?? {};
    const indent = level === 'part' && index === 0 ? SPACE.indent : 0;
    const ink = tone === 'plain' ? plainInk : TONE_INK[tone];
    const style = { size: TYPE_SIZE.body, ink, isBold: level === 'total' };
    const indented = { ...box, left: box.left + indent, width: box.width - indent };
    return { block: flow.set(text, style, indented), bar };
  });
  return rowOf(set, level === 'total' ? null : INK.rule);
}

async function addRow(flow: PageFlow, { cells, height, ruleInk }: SetRow): Promise<void> {
  const top = flow.top + SPACE.row;
  for (const { block, bar } of cells) {
    if (bar === undefined) await flow.draw(block, top);
    else {
      const length = { ...block.box, width: block.box.width * bar };
      flow.stroke(length, top + block.height / 2, BAR, INK.accent);
    }
  }
  flow.top += height;
  if (ruleInk) flow.stroke({ left: 0, width: flow.width }, flow.top, RULE, ruleInk);
}

const heightOf = (parts: { height: number }[]) => parts.reduce((sum, p) => sum + p.height, 0);

/** No row is split, a total stays with the row above it, and each page repeats the column heads. */
export async function drawTable(flow: PageFlow, table: ReportTable): Promise<void> {
  const boxes = boxesOf(table.columns, flow.width);
  const rows = table.rows.map((row) => setRow(flow, row, boxes));
  const headStyle = { size: TYPE_SIZE.small, ink: INK.muted, isBold: true };
  const head = rowOf(
    table.columns.map(({ label }, index) => ({ block: flow.set(label, headStyle, boxes[index]) })),
    INK.muted,
  );
  const title = flow.set(table.title, { size: TYPE_SIZE.heading, ink: INK.text, isBold: true });
  const caption = flow.set(table.caption ?? '', { size: TYPE_SIZE.body, ink: INK.muted });

  flow.top += SPACE.aboveTitle;
  flow.makeRoom(heightOf([title, caption, head, ...rows.slice(0, ROWS_KEPT_WITH_TITLE)]));
  await flow.add(title);
  flow.top += SPACE.belowTitle;
  if (table.caption) await flow.add(caption);

  for (const [index, row] of rows.entries()) {
    const keptRows = table.rows[index + 1]?.level === 'total' ? 2 : 1;
    const isNewPage = flow.makeRoom(heightOf(rows.slice(index, index + keptRows)));
    if (index === 0 || isNewPage) await addRow(flow, head);
    await addRow(flow, row);
  }
}
