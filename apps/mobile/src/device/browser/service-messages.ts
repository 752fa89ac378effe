// What the page and the service worker say to each other.

export const STREAM_PATH = "/stream/";

export interface StreamInfo {
  size: number;
  mime: string;
  /** Set for a download. */
  saveAs?: string;
}

export interface StreamAsk {
  ask: number;
  id: string;
  offset: number;
  length: number;
}

export interface StreamEnd {
  id: string;
  /** False if the browser gave up before the last byte. */
  whole: boolean;
}

export interface StreamAnswer {
  ask: number;
  /** Null once the file is released, or where it cannot be read. */
  piece: (StreamInfo & { bytes: Uint8Array }) | null;
}

export type PageMessage = StreamAnswer | { loaded: string[] } | "claim";
