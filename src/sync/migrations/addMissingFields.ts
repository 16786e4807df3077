/**
 * Returns a copy of the JSON `value` in which every object, at any depth, that has all of
 * `identifyingKeys` also has the keys of `defaults`. Existing values are kept.
 */
export function addMissingFields(
  value: unknown,
  identifyingKeys: readonly string[],
  defaults: Readonly<Record<string, unknown>>,
): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const visitChild = (child: unknown): unknown =>
    addMissingFields(child, identifyingKeys, defaults);
  if (Array.isArray(value)) return value.map(visitChild);
  const copy = Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, visitChild(child)]),
  );
  return identifyingKeys.every((key) => key in value) ? { ...defaults, ...copy } : copy;
}
