/** A problem with the machine that one line explains, so no stack trace is printed. */
export class SetupError extends Error {
  name = 'SetupError';
}
