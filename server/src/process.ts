const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Prints the message without a stack trace, because the reader is an operator. */
export function exitWithError(error: unknown): never {
  // Node reports a refused connection to a dual-stack host as an AggregateError with no message.
  const errors: unknown[] = error instanceof AggregateError ? error.errors : [error];
  for (const item of errors) console.error(item instanceof Error ? item.message : item);
  process.exit(1);
}

/** Runs `stop` once on SIGTERM or SIGINT, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  function handleSignal(): void {
    if (isStopping) return;
    isStopping = true;
    const timeoutMessage = `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`;
    setTimeout(() => exitWithError(timeoutMessage), SHUTDOWN_TIMEOUT_MS);
    stop().then(() => process.exit(0), exitWithError);
  }
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
}
