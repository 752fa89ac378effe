"worklet";

import type { SkCanvas, Skia, SkImage, SkSurface } from "@shopify/react-native-skia";

import type { Painting, Rect, Size } from "./jobs.ts";

export interface Tools {
  skia: typeof Skia;
  /** One line of white text on nothing. The platform sets it, since it has the fonts of every script. */
  letter: (text: string, fontSize: number) => SkImage;
}

export interface Easel extends Tools {
  /** Frees the object when the job ends. Neither WebAssembly nor a phone does that in time. */
  own: <Held extends { dispose(): void }>(held: Held | null) => Held;
}

/** Skia's enums by value: importing them would start its native module. */
export const sk = {
  nearest: 0,
  linear: 1,
  noMipmaps: 0,
  mipmaps: 2,
  clamp: 0,
  stroke: 1,
  round: 1,
  replace: 1,
  intersect: 1,
  jpeg: 3,
  png: 4,
  rgba: { colorType: 4, alphaType: 3 },
} as const;

const JPEG_QUALITY = 92;

export function sizeOf(image: SkImage | SkSurface): Size {
  return { width: image.width(), height: image.height() };
}

export function decode({ skia, own }: Easel, picture: Uint8Array): SkImage {
  return own(skia.Image.MakeImageFromEncoded(own(skia.Data.fromBytes(picture))));
}

/** In memory, never on the graphics card, whose textures are smaller than a camera's photos. */
export function blank({ skia, own }: Easel, size: Size, colour: string): SkSurface {
  const surface = own(
    skia.Surface.Make(Math.max(1, Math.round(size.width)), Math.max(1, Math.round(size.height))),
  );
  surface.getCanvas().clear(skia.Color(colour));
  return surface;
}

/** By a transform: drawing into a rectangle ignores mipmaps, and would pick pixels, not average them. */
export function drawScaled(canvas: SkCanvas, image: SkImage, to: Rect): void {
  const mipmaps = to.width < image.width() / 2 ? sk.mipmaps : sk.noMipmaps;
  canvas.save();
  canvas.translate(to.x, to.y);
  canvas.scale(to.width / image.width(), to.height / image.height());
  canvas.drawImageOptions(image, 0, 0, sk.linear, mipmaps);
  canvas.restore();
}

/** The image with `edge` pixels on its longer side. */
export function reduced(easel: Easel, image: SkImage, edge: number): SkImage {
  const scale = edge / Math.max(image.width(), image.height());
  const size = { width: image.width() * scale, height: image.height() * scale };
  const surface = blank(easel, size, "white");
  drawScaled(surface.getCanvas(), image, { x: 0, y: 0, ...sizeOf(surface) });
  return easel.own(surface.makeImageSnapshot());
}

export function pixelsOf(image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, { ...sizeOf(image), ...sk.rgba });
  if (!pixels) throw new Error("The pixels cannot be read.");
  return pixels as Uint8Array;
}

export function imageOf({ skia }: Pick<Tools, "skia">, pixels: Uint8Array, size: Size): SkImage {
  const data = skia.Data.fromBytes(pixels);
  const image = skia.Image.MakeImage({ ...size, ...sk.rgba }, data, size.width * 4);
  data.dispose();
  if (!image) throw new Error("The pixels make no image.");
  return image;
}

export function encode({ own }: Easel, surface: SkSurface, lossless?: boolean): Painting {
  const image = own(surface.makeImageSnapshot());
  const bytes = image.encodeToBytes(lossless ? sk.png : sk.jpeg, JPEG_QUALITY);
  if (!bytes) throw new Error("The picture cannot be encoded.");
  return { bytes, mime: lossless ? "image/png" : "image/jpeg", ...sizeOf(image) };
}
