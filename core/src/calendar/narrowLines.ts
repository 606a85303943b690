function shortened(word: string, mostLetters: number): string {
  const letters = [...word];
  if (letters.length <= mostLetters) return word;
  return `${letters.slice(0, Math.max(1, mostLetters - 1)).join('')}…`;
}

/** Wraps at spaces only, and shortens a word that is longer than a line. */
export function narrowLines(text: string, lettersPerLine: number, mostLines: number): string {
  const lines: string[] = [];
  for (const word of text.split(/\s+/).filter(Boolean)) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joined.length <= lettersPerLine) lines[lines.length - 1] = joined;
    else lines.push(shortened(word, lettersPerLine));
  }
  return lines.slice(0, mostLines).join('\n');
}
