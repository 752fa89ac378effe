import { File, FileMode, Paths } from "expo-file-system";
import pLimit from "p-limit";

import { AppError, chunksOf, stopIfAborted, withOpen } from "@photo-vault/core";
import type { ByteSink, ByteSource } from "@photo-vault/core";

import { toAppError, translated } from "./native-errors";

const NEARLY_FULL_BYTES = 32 * 1024 ** 2;

/** Reads a file:// or content:// address. `onClose` also runs if it cannot be opened. */
export async function openFile(uri: string, onClose?: () => void): Promise<ByteSource> {
  try {
    const file = new File(uri);
    if (!file.exists) throw new AppError("notFound");
    const handle = file.open(FileMode.ReadOnly);
    // A handle has one position, so overlapping reads must not share it.
    const inTurn = pLimit(1);
    const size = handle.size;
    if (size === null) {
      handle.close();
      throw new AppError("unreadable");
    }
    let closing: Promise<void> | undefined;
    return {
      uri,
      size,
      read: (offset, length) =>
        translated("unreadable", () =>
          inTurn(async () => {
            handle.offset = offset;
            const bytes = await handle.readBytes(length);
            // Android fills a read with zeros where the file has shrunk meanwhile.
            if (handle.size !== size) throw new AppError("unreadable");
            return bytes;
          }),
        ),
      close: () => (closing ??= inTurn(() => handle.close()).finally(onClose)),
    };
  } catch (cause) {
    onClose?.();
    throw toAppError(cause, "unreadable");
  }
}

/** iOS words a full disk in the user's language, and `create` does not report one at all. */
export async function writing<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    const full = Paths.availableDiskSpace < NEARLY_FULL_BYTES;
    throw full ? new AppError("diskFull", { cause }) : toAppError(cause, "unknown");
  }
}

async function sinkOf(file: File): Promise<ByteSink> {
  const handle = await writing(() => file.open(FileMode.WriteOnly));
  const inTurn = pLimit(1);
  return {
    write: (bytes) => inTurn(() => writing(() => handle.writeBytes(bytes))),
    close: () => inTurn(() => writing(() => handle.close())),
  };
}

export async function createFile(file: File): Promise<ByteSink> {
  await writing(() => file.create({ intermediates: true, overwrite: true }));
  return sinkOf(file);
}

/** Writes all of `source` to a file that exists and is empty. */
export function fillFile(file: File, source: ByteSource, signal?: AbortSignal): Promise<void> {
  return withOpen(sinkOf(file), async (sink) => {
    for await (const chunk of chunksOf(source)) {
      stopIfAborted(signal);
      await sink.write(chunk);
    }
  });
}
