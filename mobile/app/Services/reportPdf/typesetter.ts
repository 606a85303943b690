import {
  beginText,
  endMarkedContent,
  endText,
  type PDFDocument,
  type PDFFont,
  PDFHexString,
  type PDFImage,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setTextRenderingMode,
  StandardFonts,
  TextRenderingMode,
} from 'pdf-lib/cjs';

import { wrapText } from './wrapText';

export interface TextStyle {
  size: number;
  ink: string;
  isBold?: boolean;
}

/** A picture of text has 4 pixels to the point, about 290 dpi. Its height and drop are in ems. */
const PICTURE = { scale: 4, height: 1.4, drop: 0.35 };

export function colorOf(hex: string) {
  const channel = (at: number) => parseInt(hex.slice(at, at + 2), 16) / 255;
  return rgb(channel(1), channel(3), channel(5));
}

/** One line, with the marks that `Intl` writes put in the forms that a built-in font has. */
const plainForm = (text: string) =>
  text
    .normalize('NFC')
    .replaceAll('−', '-')
    .replaceAll('\u202f', '\u00a0')
    .replace(/(?:[^\S\u00a0]|\p{Cc})+/gu, ' ');

/**
 * Sets any text. A PDF's built-in fonts hold only Western European letters, so the browser draws a
 * line with anything else in it (emoji, Arabic, Chinese) as a picture, with its text behind it.
 */
export class Typesetter {
  private readonly known: Set<number>;
  private readonly pictures = new Map<string, PDFImage>();
  private canvas?: CanvasRenderingContext2D;

  private constructor(
    private readonly pdf: PDFDocument,
    private readonly regular: PDFFont,
    private readonly bold: PDFFont,
  ) {
    this.known = new Set(regular.getCharacterSet());
  }

  static async of(pdf: PDFDocument): Promise<Typesetter> {
    const regular = await pdf.embedFont(StandardFonts.Helvetica);
    return new Typesetter(pdf, regular, await pdf.embedFont(StandardFonts.HelveticaBold));
  }

  linesOf(text: string, style: TextStyle, width: number): string[] {
    return wrapText(plainForm(text), (line) => this.widthOf(line, style) <= width);
  }

  widthOf(text: string, style: TextStyle): number {
    const line = plainForm(text);
    if (this.inFont(line) !== line) {
      return this.canvasFor(style).measureText(line).width / PICTURE.scale;
    }
    // Letter by letter, because pdf-lib measures a string with kerning but draws it without.
    const font = this.fontOf(style);
    return [...line].reduce((sum, letter) => sum + font.widthOfTextAtSize(letter, style.size), 0);
  }

  /** Draws one of the lines that `linesOf` gave, from its baseline's left end. */
  async draw(page: PDFPage, line: string, x: number, y: number, style: TextStyle): Promise<void> {
    const options = { x, y, size: style.size, font: this.fontOf(style), color: colorOf(style.ink) };
    const inFont = this.inFont(line);
    if (inFont === line) return page.drawText(line, options);

    const picture = await this.pictureOf(line, style);
    page.drawImage(picture, {
      x,
      y: y - style.size * PICTURE.drop,
      ...picture.scale(1 / PICTURE.scale),
    });

    const actualText = `<< /ActualText ${PDFHexString.fromText(line).toString()} >>`;
    page.pushOperators(
      pushGraphicsState(),
      PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), actualText]),
      beginText(),
      setTextRenderingMode(TextRenderingMode.Invisible),
      endText(),
    );
    page.drawText(inFont, options);
    page.pushOperators(endMarkedContent(), popGraphicsState());
  }

  private inFont(line: string): string {
    return line.replace(/[^ -~]/gu, (mark) =>
      this.known.has(mark.codePointAt(0) ?? 0) ? mark : '?',
    );
  }

  private fontOf({ isBold }: TextStyle): PDFFont {
    return isBold ? this.bold : this.regular;
  }

  private canvasFor({ size, ink, isBold }: TextStyle): CanvasRenderingContext2D {
    this.canvas ??= document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
    this.canvas.font = `${isBold ? 'bold ' : ''}${size * PICTURE.scale}px Helvetica, Arial, sans-serif`;
    this.canvas.fillStyle = ink;
    return this.canvas;
  }

  private async pictureOf(line: string, style: TextStyle): Promise<PDFImage> {
    const key = JSON.stringify([line, style]);
    let picture = this.pictures.get(key);
    if (!picture) {
      const em = style.size * PICTURE.scale;
      const { canvas } = this.canvasFor(style);
      canvas.width = Math.ceil(this.widthOf(line, style) * PICTURE.scale) + 1;
      canvas.height = Math.ceil(em * PICTURE.height);
      // Resizing a canvas resets its font.
      this.canvasFor(style).fillText(line, 0, canvas.height - em * PICTURE.drop);
      picture = await this.pdf.embedPng(canvas.toDataURL());
      this.pictures.set(key, picture);
    }
    return picture;
  }
}
