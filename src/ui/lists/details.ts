/** A row's second line: "Ann Lee · today", without the parts that are blank. */
export function joinDetails(...parts: readonly (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
