import { setImmediate } from "node:timers/promises";

const MOST = 100;

/**
 * Gathers the calls that arrive while `work` is busy into its next run, in order. One flush of the
 * database then serves them all. `work` answers each item with a result or an error.
 */
export function batched<Item, Result>(work: (items: Item[]) => Promise<(Result | Error)[]>) {
  const waiting: { item: Item; resolve(result: Result): void; reject(error: unknown): void }[] = [];
  let running = false;

  async function run(): Promise<void> {
    running = true;
    while (waiting.length > 0) {
      // Lets the sockets hand over what has already arrived.
      await setImmediate();
      const calls = waiting.splice(0, MOST);
      try {
        for (const [index, result] of (await work(calls.map(({ item }) => item))).entries()) {
          if (result instanceof Error) calls[index]?.reject(result);
          else calls[index]?.resolve(result);
        }
      } catch (error) {
        for (const { reject } of calls) reject(error);
      }
    }
    running = false;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!running) void run();
    });
}
