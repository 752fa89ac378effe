import { buffer } from "node:stream/consumers";

import { AwsClient } from "aws4fetch";

import type { BlobStore } from "./store.ts";

const REQUEST_MS = 120_000;

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export async function openS3Store({ endpoint, bucket, ...keys }: S3Settings): Promise<BlobStore> {
  const client = new AwsClient({ ...keys, service: "s3", retries: 3 });
  const base = `${endpoint.replace(/\/+$/u, "")}/${bucket}`;

  async function send(method: string, key: string, body?: Uint8Array<ArrayBuffer>) {
    const signal = AbortSignal.timeout(REQUEST_MS);
    const response = await client.fetch(key ? `${base}/${key}` : base, { method, body, signal });
    const bytes = await response.bytes();
    if (response.ok) return bytes;
    if (response.status === 404 && (method === "GET" || method === "DELETE")) return null;
    const code = `S3_${response.status}`;
    throw Object.assign(new Error(`the store answered ${response.status}`), { code });
  }

  await send("HEAD", "");
  return {
    put: async (key, chunks) => void (await send("PUT", key, await buffer(chunks))),
    get: (key) => send("GET", key),
    remove: async (key) => void (await send("DELETE", key)),
  };
}
