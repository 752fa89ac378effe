import { Magnetometer } from "expo-sensors";

/** Degrees clockwise from magnetic north, for a phone held flat. Returns what stops it. */
export function watchHeading(listener: (degrees: number) => void): () => void {
  Magnetometer.setUpdateInterval(100);
  const subscription = Magnetometer.addListener(({ x, y }) =>
    listener(((Math.atan2(-x, y) * 180) / Math.PI + 360) % 360),
  );
  return () => subscription.remove();
}
