/** Returns form `values` as the server stores them: trimmed, and null where blank. */
export const trimValues = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, text]) => [name, text?.trim() || null]));
