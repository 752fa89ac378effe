export interface HttpRequest {
  method: "GET" | "POST" | "PUT";
  url: string;
  headers: Record<string, string>;
  body?: Uint8Array | string;
  signal?: AbortSignal;
}

export interface Network {
  /** Resolves for every status. Throws `offline` where no whole answer came, `cancelled` on abort. */
  send(request: HttpRequest): Promise<{ status: number; body: Uint8Array }>;
  /** Calls back when the device regains a connection. Returns a function that stops listening. */
  onReconnect(listener: () => void): () => void;
}
