/** A is 0 and AA is 26, in either case. */
export function columnIndex(letters: string): number {
  if (letters.length === 1) return (letters.charCodeAt(0) & 31) - 1;
  let number = 0;
  for (let at = 0; at < letters.length; at++) number = number * 26 + (letters.charCodeAt(at) & 31);
  return number - 1;
}

export function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}
