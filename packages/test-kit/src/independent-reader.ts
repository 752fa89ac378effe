// Reads stored data as docs/stored-data.md describes it, with none of the product's own code.
import { createDecipheriv, hkdfSync } from "node:crypto";

import { quickCrypto } from "./node/crypto.ts";
import type { Phone } from "./phone/phone.ts";
import type { TestServer } from "./server.ts";

interface Stretch {
  salt: string;
  cost: { memoryKiB: number; passes: number; lanes: number };
}

interface StoredRecord {
  kind: string;
  key: string;
  deletedAt: number | null;
  parts: { id: string }[];
}

const HEADER = 40;
const FRAME = 1024 ** 2 + 16;
const base64 = (text: string) => Buffer.from(text, "base64");

function derive(secret: Uint8Array, purpose: string, salt: Uint8Array = Buffer.alloc(0)) {
  return Buffer.from(hkdfSync("sha256", secret, salt, `photo-vault/${purpose}`, 32));
}

function decrypt(key: Uint8Array, nonce: Uint8Array, sealed: Uint8Array, context: Uint8Array) {
  const cipher = createDecipheriv("aes-256-gcm", key, nonce, { authTagLength: 16 });
  cipher.setAAD(context).setAuthTag(sealed.subarray(-16));
  return Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
}

function openBox(secret: Uint8Array, context: string, box: Uint8Array) {
  return decrypt(
    derive(secret, "box/1"),
    box.subarray(1, 13),
    box.subarray(13),
    Buffer.from(context),
  );
}

export function readSealedFile(itemKey: Uint8Array, fileId: string, sealed: Uint8Array): Buffer {
  const header = sealed.subarray(0, HEADER);
  const key = derive(itemKey, `file/1/${fileId}`, header.subarray(8));
  const frames: Buffer[] = [];
  for (let at = HEADER; at < sealed.length || frames.length === 0; at += FRAME) {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(frames.length, 7);
    nonce[11] = Number(at + FRAME >= sealed.length);
    frames.push(decrypt(key, nonce, sealed.subarray(at, at + FRAME), header));
  }
  return Buffer.concat(frames);
}

/** The parts of each item that is outside the Trash and whole. */
async function readItems(
  vaultKey: Uint8Array,
  rows: readonly { id: string; sealed: Uint8Array }[],
  load: (fileId: string) => Promise<Uint8Array>,
): Promise<Buffer[][]> {
  const items = await Promise.allSettled(
    rows.map(async ({ id, sealed }) => {
      const record = JSON.parse(
        openBox(vaultKey, `record/${id}`, sealed).toString(),
      ) as StoredRecord;
      if (record.kind !== "item" || record.deletedAt !== null) return [];
      return Promise.all(
        record.parts.map(async (part) =>
          readSealedFile(base64(record.key), part.id, await load(part.id)),
        ),
      );
    }),
  );
  return items.flatMap((item) =>
    item.status === "fulfilled" && item.value.length > 0 ? [item.value] : [],
  );
}

/** What the PIN would recover from the phone after a power cut at this moment. */
export async function readFromPhone({ disk, keychain }: Phone, pin: string): Promise<Buffer[][]> {
  const row = disk.sqlite
    .get("device")
    ?.prepare("SELECT value FROM access WHERE name = 'keyring'")
    .get();
  const ring = JSON.parse(String(row?.value)) as {
    stretch: Stretch;
    main: string;
    holdings: string;
    slots: { main: string };
  };
  const secret = Buffer.concat([
    base64(keychain.values.get("access.secret") ?? ""),
    Buffer.from(pin),
  ]);
  const stretched = await quickCrypto.argon2id(
    secret,
    base64(ring.stretch.salt),
    ring.stretch.cost,
  );
  const deviceKey = openBox(derive(stretched, "pin/1"), "keyring/main", base64(ring.main));
  const { vaultKey } = JSON.parse(
    openBox(deviceKey, "holdings", base64(ring.holdings)).toString(),
  ) as { vaultKey: string };
  const rows =
    disk.sqlite.get(ring.slots.main)?.prepare("SELECT id, sealed FROM records").all() ?? [];
  return readItems(
    base64(vaultKey),
    rows as { id: string; sealed: Uint8Array }[],
    async (fileId) => {
      const path = `${ring.slots.main}/${fileId}`;
      return disk.isFlushed(path) ? disk.read(path) : new Uint8Array();
    },
  );
}

/** What the password alone would recover from the server's database and blobs. */
export async function readFromServer(
  server: TestServer,
  account: { email: string; password: string },
) {
  const { db, pieces } = server;
  const user = await db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", account.email)
    .executeTakeFirstOrThrow();
  const { salt, cost } = JSON.parse(user.password_stretch) as Stretch;
  const stretched = await quickCrypto.argon2id(
    Buffer.from(account.password.normalize("NFKC")),
    base64(salt),
    cost,
  );
  const accountKey = openBox(
    derive(stretched, "password/wrap/1"),
    "account-key",
    base64(user.password_wrap),
  );
  const records = await db
    .selectFrom("records")
    .select(["id", "sealed"])
    .where("user_id", "=", user.id)
    .execute();
  const rows = records.map(({ id, sealed }) => ({ id, sealed: base64(sealed ?? "") }));
  return readItems(accountKey, rows, async (blobId) => {
    const found: Uint8Array[] = [];
    for (;;) {
      const piece = pieces.get(await server.pieceKey(blobId, found.length));
      if (!piece) return Buffer.concat(found);
      found.push(piece);
    }
  });
}
