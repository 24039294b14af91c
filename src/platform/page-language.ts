/** A phone has no page whose language could be set. */
export function declareLanguage(_language: string): void {}
