const QWERTY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
/** The distance of each row's first key from the left edge of a phone keyboard, in key widths. */
const ROW_OFFSETS = [0, 0.5, 1.5];

function getKeyPosition(letter: string): { row: number; column: number } {
  const row = QWERTY_ROWS.findIndex((keys) => keys.includes(letter));
  return { row, column: (QWERTY_ROWS[row]?.indexOf(letter) ?? 0) + (ROW_OFFSETS[row] ?? 0) };
}

/** True when the keys of two lower-case letters touch. */
export function areKeysAdjacent(firstLetter: string, secondLetter: string): boolean {
  const first = getKeyPosition(firstLetter);
  const second = getKeyPosition(secondLetter);
  return Math.abs(first.row - second.row) <= 1 && Math.abs(first.column - second.column) <= 1;
}
