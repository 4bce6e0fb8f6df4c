/** Runs tasks one at a time, in order. */
export class TaskQueue {
  private lastTask: Promise<void> = Promise.resolve();

  constructor(private readonly onError: (error: unknown) => void) {}

  enqueue(task: () => Promise<void> | void): void {
    this.lastTask = this.lastTask.then(task).catch(this.onError);
  }

  /** Resolves when the tasks enqueued so far have finished. */
  waitForTasks(): Promise<void> {
    return this.lastTask;
  }
}
