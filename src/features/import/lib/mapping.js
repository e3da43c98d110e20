/** Returns the server's matching of `fields` as `{ [fieldName]: columnIndex or null }`. */
export const toMapping = (fields) =>
  Object.fromEntries(fields.map((field) => [field.name, field.columnIndex]));

/** Returns `mapping` with `columnIndex` given to `fieldName`, and taken from the field that had it. */
export function assignColumn(mapping, fieldName, columnIndex) {
  const others = Object.entries(mapping).map(([name, index]) => [name, index === columnIndex ? null : index]);
  return { ...Object.fromEntries(others), [fieldName]: columnIndex };
}
