import pg from "pg";
import { onTestFinished } from "vitest";

import { newId } from "../secrets.ts";
import { readSettings } from "../settings.ts";

/** Set by `npm run test:cluster`: the settings of its PostgreSQL and its S3 store. */
const cluster = JSON.parse(process.env.VAULT_TEST_CLUSTER ?? "null") as {
  DATABASE_URL: string;
} | null;

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for an empty database of this test's own. Nothing outside a cluster run. */
export async function clusterSettings(): Promise<Record<string, string>> {
  if (!cluster) return {};
  const name = `test_${newId()}`;
  await administer(cluster.DATABASE_URL, `create database ${name}`);
  onTestFinished(() => administer(cluster.DATABASE_URL, `drop database ${name} with (force)`));
  return { ...cluster, DATABASE_URL: new URL(name, cluster.DATABASE_URL).href };
}

export async function clusterStorage() {
  const { databaseUrl, s3 } = readSettings(await clusterSettings());
  return { databaseUrl, s3 };
}
