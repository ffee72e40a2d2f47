/** Agencies wrap their text at 66 to 69 columns, less any indent. */
const WRAP_COLUMNS = { min: 56, max: 80 };

const LIST_ITEM = /^([*-] |\.?[A-Z][A-Z ]+\.\.\.\S)/;
const TABLE_ROW = /\S {3,}\S/;

/** A line was wrapped, not ended, if the next word would not have fitted on it. */
function runsOn(line: string, next: string): boolean {
  if (LIST_ITEM.test(next) || TABLE_ROW.test(line) || line.length > WRAP_COLUMNS.max) return false;
  if (/^[a-z]/.test(next)) return true;
  return !line.endsWith('...') && `${line} ${next.replace(/ .*/, '')}`.length > WRAP_COLUMNS.min;
}

function unwrap(paragraph: string): string {
  const lines = paragraph.split('\n').map(line => line.trim());
  return lines.reduce(
    (text, line, index) => text + (runsOn(lines[index - 1] ?? '', line) ? ' ' : '\n') + line,
  );
}

/** Splits hard-wrapped text into paragraphs that fit any width. Lists and tables keep their lines. */
export function reflow(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => unwrap(paragraph.trim()))
    .filter(Boolean);
}
