import { PAGE_MARGIN, type Paper } from '@planner/core/report/paper';
import { LineCapStyle, type PDFDocument, type PDFPage } from 'pdf-lib/cjs';

import { colorOf, type TextStyle, type Typesetter } from './typesetter';

const LINE_HEIGHT = 1.3;
/** From the top of a line to its baseline, in ems. */
const BASELINE = 1;

/** Text broken into lines for a box, whose `left` is measured from the margin. */
export interface TextBlock {
  lines: string[];
  style: TextStyle;
  box: TextBox;
  height: number;
}

export interface TextBox {
  left: number;
  width: number;
  align?: 'left' | 'right';
}

/** Pages filled from the top down. `top` is how far down the current page the next thing goes. */
export class PageFlow {
  readonly width: number;
  top = PAGE_MARGIN;
  page: PDFPage;

  constructor(
    private readonly pdf: PDFDocument,
    private readonly paper: Paper,
    readonly typesetter: Typesetter,
  ) {
    this.width = paper.width - 2 * PAGE_MARGIN;
    this.page = pdf.addPage([paper.width, paper.height]);
  }

  /** Starts a page unless `height` fits on this one. Says whether it did. */
  makeRoom(height: number): boolean {
    if (this.top + height <= this.paper.height - PAGE_MARGIN) return false;
    this.page = this.pdf.addPage([this.paper.width, this.paper.height]);
    this.top = PAGE_MARGIN;
    return true;
  }

  set(text: string, style: TextStyle, box: TextBox = { left: 0, width: this.width }): TextBlock {
    const lines = this.typesetter.linesOf(text, style, box.width);
    return { lines, style, box, height: lines.length * style.size * LINE_HEIGHT };
  }

  async draw({ lines, style, box }: TextBlock, top: number): Promise<void> {
    for (const [index, line] of lines.entries()) {
      if (line === '') continue;
      const slack = box.align === 'right' ? box.width - this.typesetter.widthOf(line, style) : 0;
      const baseline = top + style.size * (index * LINE_HEIGHT + BASELINE);
      const { x, y } = this.point(box.left + slack, baseline);
      await this.typesetter.draw(this.page, line, x, y, style);
    }
  }

  /** Draws a block at `top`, and moves past it. */
  async add(block: TextBlock): Promise<void> {
    await this.draw(block, this.top);
    this.top += block.height;
  }

  /** A level line with round ends, centred on `top`. */
  stroke({ left, width }: TextBox, top: number, thickness: number, ink: string): void {
    this.page.drawLine({
      start: this.point(left + thickness / 2, top),
      end: this.point(left + Math.max(width - thickness / 2, thickness * 0.51), top),
      thickness,
      color: colorOf(ink),
      lineCap: LineCapStyle.Round,
    });
  }

  card({ left, width }: TextBox, height: number, radius: number, ink: string): void {
    const [across, down] = [width - 2 * radius, height - 2 * radius];
    const corner = (x: number, y: number) =>
      `a${radius},${radius} 0 0 1 ${x * radius},${y * radius}`;
    const outline = `M${radius},0 h${across} ${corner(1, 1)} v${down} ${corner(-1, 1)} h${-across} ${corner(-1, -1)} v${-down} ${corner(1, -1)} Z`;
    this.page.drawSvgPath(outline, { ...this.point(left, this.top), color: colorOf(ink) });
  }

  private point(left: number, top: number) {
    return { x: PAGE_MARGIN + left, y: this.paper.height - top };
  }
}
