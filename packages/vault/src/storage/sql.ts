/** Follows `IN`, with `listOf(values)` as its one parameter, so no list is too long to bind. */
export const LIST = "(SELECT value FROM json_each(?))";

export const listOf = (values: readonly string[]): string => JSON.stringify(values);

export function batchesOf<Value>(values: readonly Value[], size: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}
