/** Wraps at spaces only. A word that is too long keeps a line to itself. */
export function narrowLines(text: string, lettersPerLine: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(/\s+/).filter(Boolean)) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joined.length <= lettersPerLine) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines;
}
