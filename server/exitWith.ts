/** Ends a command that failed, with its reason and no stack. */
export function exitWith(error: NodeJS.ErrnoException): never {
  // A refused connection to "localhost" has a code and an empty message.
  process.stderr.write(`${error.message || `Could not connect: ${error.code}`}\n`);
  process.exit(1);
}
