export interface BackgroundScheduler {
  /** Runs `task` as often as the system allows. Call it at module scope: it can start the app. */
  schedulePeriodicTask(task: () => Promise<void>): void;
}
