import { yieldToUi } from './batches';

/** Half a frame. */
const SLICE_DURATION_MS = 8;

/** Synchronous tasks that can wait. They run in order: in the background, or at once when a reader needs them. */
export class Backlog {
  private tasks: (() => void)[] = [];
  private nextIndex = 0;
  private backgroundFlush: Promise<void> | null = null;

  defer(task: () => void): void {
    this.tasks.push(task);
  }

  /** Runs `task` after the deferred tasks, which is at once when there are none. */
  runInOrder(task: () => void): void {
    if (this.tasks.length === 0) task();
    else this.defer(task);
  }

  flush(): void {
    while (this.tasks.length > 0) this.runNextTask();
  }

  /** Runs the deferred tasks in slices, and lets the UI handle input between two slices. */
  flushInBackground(): Promise<void> {
    this.backgroundFlush ??= this.runSlices().finally(() => (this.backgroundFlush = null));
    return this.backgroundFlush;
  }

  private async runSlices(): Promise<void> {
    let endMs = Date.now() + SLICE_DURATION_MS;
    while (this.tasks.length > 0) {
      this.runNextTask();
      if (Date.now() < endMs) continue;
      await yieldToUi();
      endMs = Date.now() + SLICE_DURATION_MS;
    }
  }

  private runNextTask(): void {
    this.tasks[this.nextIndex++]?.();
    if (this.nextIndex < this.tasks.length) return;
    this.tasks = [];
    this.nextIndex = 0;
  }
}
