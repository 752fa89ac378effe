import load from "libheif-js/libheif-wasm/libheif.js";

const wasm = await fetch("/workers/libheif.wasm");
const { HeifDecoder } = load({ wasmBinary: await wasm.arrayBuffer() });
// It frees a file's memory only when it is given the next one.
const decoder = new HeifDecoder();

export async function decodeHeic(bytes: Uint8Array): Promise<ImageBitmap> {
  const images = decoder.decode(bytes);
  try {
    const main = images.find((image) => image.is_primary());
    const pixels = await new Promise<ImageData | null | undefined>((resolve) => {
      if (main) main.display(new ImageData(main.get_width(), main.get_height()), resolve);
      else resolve(null);
    });
    if (!pixels) throw new Error("The HEIC file has no picture that can be decoded.");
    return await createImageBitmap(pixels);
  } finally {
    for (const image of images) image.free();
  }
}
