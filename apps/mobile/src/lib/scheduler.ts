import { startTransition, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { withAbortSignal } from './abort';

const SLICE_MS = 8;

/** Long work, as a generator that yields wherever it may be interrupted, or a promise to wait for. */
type Task<Result> = Iterator<void | Promise<unknown>, Result>;

/** A browser delays chained timers by 4 ms each, and by a second in a hidden tab; messages it does not. */
function deferByMessage(): (work: () => void) => void {
  const { port1, port2 } = new MessageChannel();
  const waiting: (() => void)[] = [];
  port1.onmessage = (): void => waiting.shift()?.();
  return (work) => {
    waiting.push(work);
    port2.postMessage(null);
  };
}

const defer =
  Platform.OS === 'web' ? deferByMessage() : (work: () => void): void => void setTimeout(work, 0);

interface TaskOptions<Result> {
  signal?: AbortSignal;
  onDone: (result: Result) => void;
  /** Without it, an error is thrown. */
  onError?: (error: unknown) => void;
}

/**
 * Runs a task half a frame at a time, so that touches and drawing go on. The first slice runs at
 * once. After `signal` aborts, nothing more runs.
 */
export function scheduleTask<Result>(task: Task<Result>, options: TaskOptions<Result>): void {
  const { signal, onDone, onError } = options;
  if (signal?.aborted) return;
  const end = performance.now() + SLICE_MS;
  try {
    let step = task.next();
    while (!step.done && !(step.value instanceof Promise) && performance.now() < end)
      step = task.next();
    if (step.done) onDone(step.value);
    else if (step.value instanceof Promise)
      step.value.then(() => scheduleTask(task, options), onError);
    else defer(() => scheduleTask(task, options));
  } catch (error) {
    if (!onError) throw error;
    onError(error);
  }
}

/** `scheduleTask` as a promise, which rejects when `signal` aborts. */
export function runTask<Result>(task: Task<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((onDone, onError) => {
    const cancel = (): void => onError(new Error('The task was cancelled.'));
    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);
    scheduleTask(task, { signal, onDone, onError });
  });
}

/** For an async task: awaiting the result gives up the thread once per slice, and rejects after an abort. */
export function createYielder(signal?: AbortSignal, sliceMs = SLICE_MS): () => Promise<void> {
  let end = performance.now() + sliceMs;
  return async () => {
    if (performance.now() >= end) {
      await new Promise<void>(defer);
      end = performance.now() + sliceMs;
    }
    if (signal?.aborted) throw new Error('The task was cancelled.');
  };
}

type StartTask<Result> = () => Task<Result> | Promise<Task<Result>>;

interface Outcome<Result> {
  /** While a task is pending, this is still the result of the one before. */
  value?: Result;
  error?: unknown;
}

/**
 * Runs a task, and again whenever `start` changes, so `start` must come from `useCallback`. The
 * result of a task that fits in one slice shows in the same frame.
 */
export function useTask<Result>(
  start: StartTask<Result> | null,
): Outcome<Result> & { pending: boolean } {
  const [settled, setSettled] = useState<Outcome<Result> & { start?: StartTask<Result> }>({});
  useLayoutEffect(() => {
    if (!start) return undefined;
    return withAbortSignal((signal) => {
      const onDone = (value: Result): void => setSettled({ start, value });
      const onError = (error: unknown): void => {
        if (!signal.aborted) setSettled({ start, error });
      };
      const task = start();
      if ('next' in task) return scheduleTask(task, { signal, onDone, onError });
      task
        .then((ready) => runTask(ready, signal))
        // As a transition, the result is drawn in slices too.
        .then((value) => startTransition(() => onDone(value)), onError);
    });
  }, [start]);
  return { value: settled.value, error: settled.error, pending: settled.start !== start };
}
