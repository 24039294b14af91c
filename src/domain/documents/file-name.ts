/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_CHARACTERS = 60;
/** Control characters, direction overrides, halves of a character, and what some system forbids. */
const ILLEGAL =
  /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff\\/:*?"<>|[\]^%#]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name that every system takes, whatever the title. */
export function fileName(title: string, extension: string): string {
  const words = title
    .replace(ILLEGAL, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+/, '');
  const stem = [...words]
    .slice(0, MAX_CHARACTERS)
    .join('')
    .replace(/[ .]+$/, '');
  return `${stem.replace(WINDOWS_DEVICE, '$1_') || '_'}.${extension}`;
}

/** "merchant-2027.xlsx" gives "Merchant 2027". */
export function nameFromFile(fileName: string): string {
  const words = fileName
    .replace(/\.[a-z\d]+$/i, '')
    .replace(/[-_\s]+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
