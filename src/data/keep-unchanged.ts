/**
 * `next`, with each part that equals the same part of `last` replaced by that part. What has not
 * changed so keeps its identity, and is not drawn again. If nothing has, the result is `last`.
 */
export function keepUnchanged<Value>(last: unknown, next: Value): Value {
  if (last === next || !isPlainData(last) || !isPlainData(next)) return next;
  if (Array.isArray(last) !== Array.isArray(next)) return next;

  const keys = Object.keys(next);
  const merged = (Array.isArray(next) ? [] : {}) as Record<string, unknown>;
  let isSame = keys.length === Object.keys(last).length;
  for (const key of keys) {
    merged[key] = keepUnchanged(last[key], next[key]);
    isSame &&= merged[key] === last[key] && key in last;
  }
  return (isSame ? last : merged) as Value;
}

function isPlainData(value: unknown): value is Record<string, unknown> {
  if (typeof value !== 'object' || value === null) return false;
  return Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
}
