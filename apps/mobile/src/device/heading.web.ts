export function watchHeading(listener: (degrees: number) => void): () => void {
  const forward = ({ alpha }: DeviceOrientationEvent) => {
    if (alpha !== null) listener((360 - alpha) % 360);
  };
  addEventListener("deviceorientationabsolute", forward);
  return () => removeEventListener("deviceorientationabsolute", forward);
}
