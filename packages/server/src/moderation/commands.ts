import { subtle } from "node:crypto";
import { writeFile } from "node:fs/promises";

import { concatBytes, fromBase64, openSealedFile, readAll, sourceOf } from "@photo-vault/core";
import type { CryptoPort, Evidence } from "@photo-vault/core";

import { heldBlobs, releaseBlobs } from "../blobs/holds.ts";
import { pieceIndexes, pieceKey } from "../blobs/pieces.ts";
import type { Context } from "../context.ts";
import { reportHolder } from "./routes.ts";

type Storage = Pick<Context, "db" | "store">;

const aesGcm: Pick<CryptoPort, "decrypt"> = {
  async decrypt(...values) {
    const [key, iv, sealed, additionalData] = values.map((bytes) => Buffer.from(bytes));
    const usable = await subtle.importKey("raw", key!, "AES-GCM", false, ["decrypt"]);
    const options = { name: "AES-GCM", iv: iv!, additionalData };
    return new Uint8Array(await subtle.decrypt(options, usable, sealed!));
  },
};

/** Users wrote this text, so it must not steer the terminal or pose as another line. */
const quoted = (text: string) =>
  JSON.stringify(text).replace(
    /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );

const evidenceOf = (json: string | null) => (json === null ? null : (JSON.parse(json) as Evidence));

export async function listReports({ db }: Storage, all: boolean): Promise<string> {
  const reports = await db
    .selectFrom("reports")
    .innerJoin("users as reporter", "reporter.id", "reporter_id")
    .innerJoin("users as reported", "reported.id", "reported_id")
    .selectAll("reports")
    .select(["reporter.username as by", "reported.username as about", "reported.suspended"])
    .$if(!all, (query) => query.where("status", "=", "open"))
    .orderBy("reports.created_at")
    .execute();
  const entries = reports.map((report) => {
    const evidence = evidenceOf(report.evidence);
    return [
      `${report.id}  ${report.status}  ${new Date(report.created_at).toISOString()}`,
      `  ${report.by} reports ${report.about}${report.suspended ? " (suspended)" : ""}: ${report.reason}`,
      report.note && `  note: ${quoted(report.note)}`,
      evidence?.text && `  message: ${quoted(evidence.text)}`,
      evidence?.file && `  attachment: ${quoted(evidence.file.name)}`,
    ]
      .filter(Boolean)
      .join("\n");
  });
  return entries.join("\n\n") || (all ? "No reports." : "No open reports.");
}

async function reportOf({ db }: Storage, id: string) {
  const report = await db.selectFrom("reports").selectAll().where("id", "=", id).executeTakeFirst();
  if (!report) throw new Error(`No report has the id ${quoted(id)}.`);
  return report;
}

/** The decrypted message is kept no longer than it is needed. */
export async function resolveReport(storage: Storage, id: string, status: string) {
  if (status !== "reviewed" && status !== "actioned") {
    throw new Error("A report is resolved as reviewed or actioned.");
  }
  await reportOf(storage, id);
  await storage.db.transaction().execute(async (transaction) => {
    const report = transaction.updateTable("reports").where("id", "=", id);
    await report.set({ status, evidence: null }).execute();
    await releaseBlobs(transaction, reportHolder(id));
  });
  return `The report is ${status}.`;
}

export async function saveAttachment(storage: Storage, id: string, path: string) {
  const file = evidenceOf((await reportOf(storage, id)).evidence)?.file;
  const [blob] = await heldBlobs(storage.db, reportHolder(id));
  if (!file || !blob) throw new Error("This report has no attachment.");
  const pieces = await Promise.all(
    pieceIndexes(blob.size).map((index) => storage.store.get(pieceKey(blob, index))),
  );
  const sealed = sourceOf(concatBytes(pieces.map((piece) => piece ?? new Uint8Array())));
  const key = { id: blob.id, key: fromBase64(file.key) };
  const plain = await readAll(openSealedFile(aesGcm, key, sealed)).catch((cause: unknown) => {
    throw new Error("The reporter's key does not open the attachment.", { cause });
  });
  await writeFile(path, plain, { flag: "wx", mode: 0o600 });
  return `Saved ${path}.`;
}

export async function setSuspended({ db }: Storage, username: string, suspended: boolean) {
  const user = await db
    .updateTable("users")
    .set({ suspended: Number(suspended) })
    .where("username", "=", username.toLowerCase())
    .returning("username")
    .executeTakeFirst();
  if (!user) throw new Error(`Nobody has the username ${quoted(username)}.`);
  return `${user.username} is ${suspended ? "suspended" : "no longer suspended"}.`;
}
