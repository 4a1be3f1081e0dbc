export type WidgetState = {
  streakCount: number;
  /** `free` means that nothing is due. */
  todayStatus: 'done' | 'due' | 'missed' | 'free';
};

/** Applies from `startMs`, in milliseconds since the epoch, until the next entry's. */
export type WidgetEntry = WidgetState & { startMs: number };

/** The home-screen widget. The system draws it while the app is closed. */
export type Widget = {
  /** `entries` are in chronological order, and the first one applies now. */
  setTimeline: (entries: WidgetEntry[]) => Promise<void>;
  /** Erases the timeline and shows the signed-out state. */
  clear: () => Promise<void>;
};
