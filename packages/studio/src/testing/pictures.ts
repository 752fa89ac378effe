import { imageOf, pixelsOf, sizeOf, sk } from "../paint/easel.ts";
import { nodeTools } from "./darkroom.ts";

export type Colour = number[];

export const [red, green, blue, white] = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 255],
];

/** A PNG, so that a test's input is exact. */
export async function draw(
  width: number,
  height: number,
  colourAt: (x: number, y: number) => Colour,
) {
  const pixels = new Uint8Array(4 * width * height).fill(255);
  for (let at = 0; at < width * height; at++) {
    pixels.set(colourAt(at % width, Math.floor(at / width)), 4 * at);
  }
  return imageOf(await nodeTools(), pixels, { width, height }).encodeToBytes(sk.png);
}

/** Red and green above, blue and white below. */
export const quarters = (width = 120, height = 80) =>
  draw(
    width,
    height,
    (x, y) => (y < height / 2 ? [red, green] : [blue, white])[x < width / 2 ? 0 : 1],
  );

export async function look(picture: Uint8Array) {
  const { skia } = await nodeTools();
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(picture))!;
  const [pixels, { width, height }] = [pixelsOf(image), sizeOf(image)];
  image.dispose();
  const pixel = (x: number, y: number) => [...pixels.subarray(4 * (y * width + x)).subarray(0, 3)];
  /** By shares of the picture. */
  const at = (x: number, y: number) => pixel(Math.floor(x * width), Math.floor(y * height));
  const nearest = (x: number, y: number) => at(x, y).map((level) => (level > 127 ? 255 : 0));
  return {
    width,
    height,
    pixels,
    pixel,
    at,
    nearest,
    /** Left to right, then top to bottom. */
    quarters: [0.25, 0.75].flatMap((y) => [nearest(0.25, y), nearest(0.75, y)]),
  };
}
