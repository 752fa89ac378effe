import { getRandomValues } from "expo-crypto";
import { Decompress, Inflate } from "fflate";

/** file-type unzips the start of a Word file with this, and exifreader the text of a PNG. */
function DecompressionStream(format: CompressionFormat) {
  const inflater = format === "deflate-raw" ? new Inflate() : new Decompress();
  return new TransformStream<Uint8Array, Uint8Array>({
    start(output) {
      inflater.ondata = (bytes) => output.enqueue(bytes);
    },
    transform: (bytes) => inflater.push(bytes),
    flush: () => inflater.push(new Uint8Array(), true),
  });
}

// What Hermes lacks and our libraries call. Of Web Crypto, HPKE needs only the random numbers.
for (const [name, value] of Object.entries({ crypto: { getRandomValues }, DecompressionStream })) {
  if (!(name in globalThis)) Object.assign(globalThis, { [name]: value });
}
