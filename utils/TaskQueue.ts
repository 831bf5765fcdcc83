/** Runs asynchronous tasks one at a time, in call order. A failed task rejects only its caller. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
