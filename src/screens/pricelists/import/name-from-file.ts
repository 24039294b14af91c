/** "merchant-2027.xlsx" gives "Merchant 2027". */
export function nameFromFile(fileName: string): string {
  const words = fileName
    .replace(/\.[a-z]+$/i, '')
    .replace(/[-_\s]+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
