/**
 * Runs `work` one pass at a time. The returned promise covers a pass that began after the call,
 * and calls that arrive during a pass share the next one.
 */
export function rerun(work: () => Promise<void>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let waiting = false;
  const start = () => {
    waiting = false;
    return work();
  };
  return () => {
    if (!waiting) latest = latest.then(start, start);
    waiting = true;
    return latest;
  };
}

/** Like Promise.all, but nothing is still running when it throws. */
export async function finishAll(tasks: readonly Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
