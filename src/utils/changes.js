/** Returns the entries of `values` whose JSON differs from that of the same key in `previousValues`. */
export function pickChangedValues(values, previousValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(previousValues[key]),
    ),
  );
}
