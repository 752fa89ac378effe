"worklet";

import type { SkImage } from "@shopify/react-native-skia";

import { blank, decode, drawScaled, encode, reduced, sizeOf, sk } from "./easel.ts";
import type { Easel } from "./easel.ts";
import type { Painting } from "./jobs.ts";

/** The blur's radius as a share of the shorter side: wider than a pore, narrower than an eye. */
const BLUR = 1 / 180;
/** The veil is soft anyway, so it is worked out at no more than this size. */
const VEIL_EDGE = 1440;

// Skin of every shade has much the same chroma. A strong difference from the blur is an edge.
const SMOOTH_SKIN = `
uniform shader sharp;
uniform shader soft;
half4 main(float2 at) {
  half3 pixel = sharp.eval(at).rgb;
  half3 around = soft.eval(at).rgb;
  half luma = dot(around, half3(0.299, 0.587, 0.114));
  half2 chroma = half2(0.564 * (around.b - luma), 0.713 * (around.r - luma));
  half skin = 1 - smoothstep(0.075, 0.11, distance(chroma, half2(-0.08, 0.095)));
  half edge = smoothstep(0.14, 0.3, distance(pixel, around));
  return half4(around, 1) * 0.85 * skin * (1 - edge);
}`;

/** The beauty filter: lays a blurred veil over skin, and leaves edges and other colours as they are. */
export function paintSmooth(easel: Easel, picture: Uint8Array): Painting {
  const { skia, own } = easel;
  const photo = decode(easel, picture);
  const sharp = reduced(easel, photo, Math.min(VEIL_EDGE, Math.max(photo.width(), photo.height())));
  const surface = blank(easel, sizeOf(sharp), "white");
  const sigma = Math.max(1.5, BLUR * Math.min(sharp.width(), sharp.height()));
  const blur = own(skia.Paint());
  blur.setImageFilter(own(skia.ImageFilter.MakeBlur(sigma, sigma, sk.clamp, null)));
  surface.getCanvas().drawImage(sharp, 0, 0);
  surface.getCanvas().drawImage(sharp, 0, 0, blur);
  const soft = own(surface.makeImageSnapshot());

  const shaderOf = (image: SkImage) =>
    own(image.makeShaderOptions(sk.clamp, sk.clamp, sk.nearest, sk.noMipmaps));
  const effect = own(skia.RuntimeEffect.Make(SMOOTH_SKIN));
  const paint = own(skia.Paint());
  paint.setShader(own(effect.makeShaderWithChildren([], [shaderOf(sharp), shaderOf(soft)])));
  paint.setBlendMode(sk.replace);
  surface.getCanvas().drawPaint(paint);
  const veil = own(surface.makeImageSnapshot());

  const result = blank(easel, sizeOf(photo), "white");
  result.getCanvas().drawImage(photo, 0, 0);
  drawScaled(result.getCanvas(), veil, { x: 0, y: 0, ...sizeOf(photo) });
  return encode(easel, result);
}
