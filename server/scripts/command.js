// Runs a command-line entry point, and reports the errors that an operator can correct without a stack trace.

export class CommandError extends Error {
  constructor(message, cause) {
    // The AggregateError of a host with several addresses has a code and an empty message.
    super(cause ? `${message}: ${cause.message || cause.code}` : message, { cause });
    this.name = 'CommandError';
  }
}

export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
