export interface SocketListener {
  onOpen(): void;
  onEvent(event: string, payload: unknown): void;
  /** `reached` is false where the server never answered. Nothing follows it. */
  onClose(reached: boolean): void;
}

/** One socket at a time. It never reconnects by itself. */
export interface Sockets {
  /** Returns a function that closes the socket, without a call to `onClose`. */
  open(url: string, accessToken: string, listener: SocketListener): () => void;
  /** Resolves with the server's answer. Throws `offline` where none came. */
  ask(event: string, payload: unknown): Promise<unknown>;
}
