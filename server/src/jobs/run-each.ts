import type { Logger } from 'pino';

/** Runs `action` on every item in turn, so that one failure does not hold back the rest. Then throws. */
export async function runEach<Item>(
  logger: Logger,
  items: Item[],
  action: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    await action(item).catch((error: unknown) => {
      logger.error({ error, item }, 'Scheduled work failed');
      errors.push(error);
    });
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} items failed`);
}
