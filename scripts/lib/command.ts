/** Ends the command with its message. */
export class Stop extends Error {}

/** One row of the list to a line. */
export function toJson(result: object): string {
  const value = (part: unknown) =>
    Array.isArray(part) && part.length > 0
      ? `[\n${part.map((row) => `    ${JSON.stringify(row)}`).join(',\n')}\n  ]`
      : JSON.stringify(part);
  return `{\n${Object.entries(result)
    .map(([key, part]) => `  "${key}": ${value(part)}`)
    .join(',\n')}\n}`;
}
