/** Ends a command for its operator, who needs the reason and not a stack trace. */
export function exitWithReason(what: string, error: unknown): never {
  console.error(`${what} ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
