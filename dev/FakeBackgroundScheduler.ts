import type { BackgroundScheduler } from '@/services/native/BackgroundScheduler';

/** Runs the periodic task only on request. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  private task: (() => Promise<void>) | null = null;

  schedulePeriodicTask(task: () => Promise<void>): void {
    this.task = task;
  }

  async runTask(): Promise<void> {
    await this.task?.();
  }
}
