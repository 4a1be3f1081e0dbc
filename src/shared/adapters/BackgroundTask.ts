/** One periodic task. The system decides when it runs, and may start the app without its UI for it. */
export type BackgroundTask = {
  /** Call it while the entry module loads. A rejection of `run` is reported as a failed run. */
  define: (run: () => Promise<void>) => void;
  enable: () => Promise<void>;
  disable: () => Promise<void>;
};
