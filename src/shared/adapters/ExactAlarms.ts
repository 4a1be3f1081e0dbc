/** Android's "Alarms & reminders" access. Without it the system can delay a reminder by an hour. */
export type ExactAlarms = {
  /** Always true on a system that has no such setting. */
  isAllowed: () => Promise<boolean>;
  /** Opens the system screen that holds the switch. There is no prompt for it. */
  openSettings: () => Promise<void>;
};
