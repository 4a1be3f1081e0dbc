export type Clock = {
  getNow: () => Date;
  /** Calls `listener` when the time may have jumped. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
};
