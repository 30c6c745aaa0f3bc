const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Column 1 is `A`, and column 27 is `AA`. */
export function toColumnLetters(columnNumber: number): string {
  if (columnNumber === 0) {
    return '';
  }
  const index = columnNumber - 1;
  return (
    toColumnLetters(Math.floor(index / LETTERS.length)) +
    LETTERS[index % LETTERS.length]
  );
}

export function toColumnNumber(columnLetters: string): number {
  return [...columnLetters].reduce(
    (columnNumber, letter) =>
      columnNumber * LETTERS.length + LETTERS.indexOf(letter) + 1,
    0,
  );
}
