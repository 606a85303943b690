const graphemes = new Intl.Segmenter();

/** Breaks at spaces, and inside a word only when the word alone is too wide. */
export function wrapText(text: string, fits: (line: string) => boolean): string[] {
  if (fits(text)) return [text];

  const lines: string[] = [];
  let line = '';
  const add = (piece: string, joiner: string) => {
    if (line && !fits(line + joiner + piece)) {
      lines.push(line);
      line = piece;
    } else {
      line += line ? joiner + piece : piece;
    }
  };

  for (const word of text.split(' ')) {
    const pieces = fits(word) ? [word] : Array.from(graphemes.segment(word), (s) => s.segment);
    pieces.forEach((piece, index) => add(piece, index === 0 ? ' ' : ''));
  }
  return [...lines, line];
}
