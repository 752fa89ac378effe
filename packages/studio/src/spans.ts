import { within } from "./shape.ts";
import type { Span, Timeline } from "./trim.ts";

const SHORTEST_SECONDS = 0.3;

const nearest = (times: number[], to: number) =>
  times.reduce((best, time) => (Math.abs(time - to) < Math.abs(best - to) ? time : best));

/** Moves one end of a stretch as near to `to` as key frames and its neighbours allow. */
export function moveEdge(
  { duration, starts }: Timeline,
  spans: readonly Span[],
  { index, edge }: { index: number; edge: keyof Span },
  to: number,
): Span[] {
  return spans.map((span, at) => {
    if (at !== index) return span;
    if (edge === "end") {
      const latest = spans[at + 1]?.start ?? duration;
      return { ...span, end: within(to, span.start + SHORTEST_SECONDS, latest) };
    }
    const earliest = spans[at - 1]?.end ?? 0;
    const possible = starts.filter(
      (time) => time >= earliest && time <= span.end - SHORTEST_SECONDS,
    );
    return { ...span, start: nearest([span.start, ...possible], to) };
  });
}

/** Splits a stretch at the key frame nearest to `at`. Null where it holds none. */
export function split({ starts }: Timeline, spans: readonly Span[], index: number, at: number) {
  const span = spans[index];
  if (!span) return null;
  const possible = starts.filter(
    (time) => time >= span.start + SHORTEST_SECONDS && time <= span.end - SHORTEST_SECONDS,
  );
  if (possible.length === 0) return null;
  const time = nearest(possible, at);
  const halves = [
    { ...span, end: time },
    { ...span, start: time },
  ];
  return spans.flatMap((other) => (other === span ? halves : [other]));
}
