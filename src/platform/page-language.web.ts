/** Screen readers, hyphenation and the browser's offer to translate all go by the page's language. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
