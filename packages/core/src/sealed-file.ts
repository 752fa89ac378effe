import { concatBytes, fromText, readExactly, toHex } from "./bytes.ts";
import type { ByteSink, ByteSource } from "./bytes.ts";
import { deriveKey, NONCE_BYTES, TAG_BYTES } from "./crypto.ts";
import type { CryptoPort } from "./crypto.ts";
import { AppError, stopIfAborted } from "./errors.ts";

// The format is described in docs/stored-data.md. Released versions must always open.
const SIGNATURE = concatBytes([fromText("PVSEAL"), Uint8Array.of(0, 1)]);
const SALT_BYTES = 32;
const HEADER_BYTES = SIGNATURE.length + SALT_BYTES;
const FRAME_BYTES = 1024 ** 2;
const SEALED_FRAME_BYTES = FRAME_BYTES + TAG_BYTES;

/** What opens one sealed file. The id is bound into the key, so files cannot be swapped. */
export interface FileKey {
  id: string;
  key: Uint8Array;
}

export interface StreamOptions {
  signal?: AbortSignal;
  /** Called with each further count of plain bytes done. */
  onBytes?: (count: number) => void;
}

const frameCount = (plainSize: number) => Math.max(1, Math.ceil(plainSize / FRAME_BYTES));

export function sealedSize(plainSize: number): number {
  return HEADER_BYTES + plainSize + frameCount(plainSize) * TAG_BYTES;
}

function frameKey(file: FileKey, header: Uint8Array): Uint8Array {
  return deriveKey(file.key, `file/1/${file.id}`, header.subarray(SIGNATURE.length));
}

/** The position stops reordering, and the mark on the last frame stops truncation. */
function frameNonce(index: number, frames: number): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(7, index);
  nonce[11] = index === frames - 1 ? 1 : 0;
  return nonce;
}

/** Seals `source` into `sink` and returns the SHA-256 of the plain bytes. Closes neither. */
export async function sealFile(
  crypto: Pick<CryptoPort, "randomBytes" | "encrypt" | "createSha256">,
  file: FileKey,
  source: ByteSource,
  sink: Pick<ByteSink, "write">,
  { signal, onBytes }: StreamOptions = {},
): Promise<string> {
  const header = concatBytes([SIGNATURE, crypto.randomBytes(SALT_BYTES)]);
  const key = frameKey(file, header);
  const frames = frameCount(source.size);
  const hasher = crypto.createSha256(source.size);
  const read = async (index: number, spent?: Uint8Array) => {
    const offset = index * FRAME_BYTES;
    if (index < frames)
      return readExactly(source, offset, Math.min(FRAME_BYTES, source.size - offset), spent);
    // A source that goes on past its stated size would otherwise be stored cut short.
    const rest = await source.read(source.size, 1);
    if (rest.length > 0) throw new AppError("unreadable");
    return rest;
  };

  let plain = await read(0);
  let sealed = header;
  // Leaving each frame to the garbage collector would cost more than encrypting it.
  let spent: Uint8Array | undefined;
  for (let index = 0; index < frames; index++) {
    stopIfAborted(signal);
    const frame = plain;
    // Reading the next frame and writing the last one overlap with sealing this one.
    [, plain, sealed] = await Promise.all([
      sink.write(sealed, sealed !== header),
      read(index + 1, spent),
      crypto.encrypt(key, frameNonce(index, frames), frame, header),
      hasher.update(frame),
    ]);
    spent = frame;
    onBytes?.(frame.length);
  }
  await sink.write(sealed, true);
  return toHex(await hasher.digest());
}

/**
 * The plain bytes of a sealed file, any range on its own. Reads throw `damaged` where the file
 * was altered, and stop once `signal` aborts. Closing the result closes `sealed`.
 */
export async function openSealedFile(
  crypto: Pick<CryptoPort, "decrypt">,
  file: FileKey,
  sealed: ByteSource,
  signal?: AbortSignal,
): Promise<ByteSource> {
  const frames = Math.ceil((sealed.size - HEADER_BYTES) / SEALED_FRAME_BYTES);
  const size = sealed.size - HEADER_BYTES - frames * TAG_BYTES;
  const header = await sealed.read(0, HEADER_BYTES);
  const known = SIGNATURE.every((byte, index) => header[index] === byte);
  if (!known || size < 0 || sealedSize(size) !== sealed.size) throw new AppError("damaged");
  const key = frameKey(file, header);

  const spentFrames: Uint8Array[] = [];
  const decryptFrame = async (index: number) => {
    const offset = HEADER_BYTES + index * SEALED_FRAME_BYTES;
    const bytes = await readExactly(
      sealed,
      offset,
      Math.min(SEALED_FRAME_BYTES, sealed.size - offset),
      spentFrames.pop(),
    );
    const plain = await crypto.decrypt(key, frameNonce(index, frames), bytes, header);
    spentFrames.push(bytes);
    return plain;
  };
  // No read would ever reach the one frame of an empty file.
  if (size === 0) await decryptFrame(0);

  // Parsers make many small reads in one place, so the newest frame is kept.
  let newest: { index: number; plain: Uint8Array } | undefined;
  return {
    size,
    async read(offset, length) {
      const end = Math.min(size, offset + length);
      const pieces: Uint8Array[] = [];
      for (let at = offset; at < end;) {
        const index = Math.floor(at / FRAME_BYTES);
        const plain = newest?.index === index ? newest.plain : await decryptFrame(index);
        stopIfAborted(signal);
        newest = { index, plain };
        pieces.push(plain.subarray(at - index * FRAME_BYTES, end - index * FRAME_BYTES));
        at = (index + 1) * FRAME_BYTES;
      }
      return pieces.length === 1 && pieces[0] ? pieces[0] : concatBytes(pieces);
    },
    close() {
      newest = undefined;
      return sealed.close();
    },
  };
}
