/** Runs asynchronous tasks one at a time, in submission order. A rejected task does not stop the queue. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
