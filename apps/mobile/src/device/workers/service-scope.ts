// The parts in use of a service worker's global, which TypeScript's DOM library does not describe.

export interface FetchEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
  waitUntil(work: Promise<unknown>): void;
}

export const service = globalThis as unknown as {
  clients: {
    claim(): Promise<void>;
    matchAll(): Promise<{ postMessage(message: unknown): void }[]>;
  };
  skipWaiting(): Promise<void>;
  addEventListener(type: "install", listener: () => void): void;
  addEventListener(type: "fetch", listener: (event: FetchEvent) => void): void;
  addEventListener<Data>(
    type: "message",
    listener: (event: { data: Data } & Pick<FetchEvent, "waitUntil">) => void,
  ): void;
};
