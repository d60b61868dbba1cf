// Reads the outcome of parsing a value with a zod schema.

function getIssues(schema, value) {
  return schema.safeParse(value).error?.issues ?? [];
}

/** Returns the message of the first issue, or undefined for a valid `value`. */
export function getErrorMessage(schema, value) {
  return getIssues(schema, value)[0]?.message;
}

export function getInvalidFields(schema, value) {
  return [...new Set(getIssues(schema, value).map(({ path }) => path.join('.')))];
}
