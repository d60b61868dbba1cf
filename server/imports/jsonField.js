// The schema of a multipart text field that holds JSON.
import { z } from 'zod';

export function createJsonFieldSchema(fieldName, valueSchema) {
  const message = `${fieldName} must be JSON text`;

  function parseJson(text, context) {
    try {
      return JSON.parse(text);
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  }

  return z.string(message).transform(parseJson).pipe(valueSchema);
}
