// The error for a missing prerequisite or an unusable setting. Its message says what to change.

export class SetupError extends Error {
  name = 'SetupError';
}
