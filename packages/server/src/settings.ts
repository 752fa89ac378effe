import { resolve } from "node:path";

import { z } from "zod";

export const settingsHelp = `Settings come from the environment:
  PORT                  Port to listen on; 0 takes any free one (default 8787)
  VAULT_DATA_DIR        Folder for the database and blobs (default ./data)
  VAULT_WEB_DIR         The app's browser build, served in local mode
  PUBLIC_URL            The https:// address that devices use. Setting it ends local mode
  HOST                  Address to listen on with PUBLIC_URL (default 127.0.0.1)
  PROXY_HOPS            Proxies in front of the server with PUBLIC_URL (default 1)
  DATABASE_URL          A PostgreSQL database, in place of SQLite
  S3_ENDPOINT           An S3-compatible store, in place of blob files. It needs S3_BUCKET,
                        S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, and takes S3_REGION`;

const wholeNumber = (most: number) => {
  const error = `must be a whole number from 0 to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(most, { error });
};

const environment = z.object({
  PORT: wholeNumber(65_535).default(8787),
  VAULT_DATA_DIR: z.string().default("data"),
  VAULT_WEB_DIR: z.string().optional(),
  PUBLIC_URL: z.url({ protocol: /^https$/u, error: "must be an https:// address" }).optional(),
  HOST: z.string().default("127.0.0.1"),
  PROXY_HOPS: wholeNumber(10).default(1),
  DATABASE_URL: z
    .url({ protocol: /^postgres(?:ql)?$/u, error: "must be a postgres:// address" })
    .optional(),
});

const needed = z.string({ error: "is needed with the other S3_ settings" });

const s3Environment = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/u, error: "must be an http:// or https:// address" }),
  S3_BUCKET: needed,
  S3_ACCESS_KEY_ID: needed,
  S3_SECRET_ACCESS_KEY: needed,
  S3_REGION: z.string().default("us-east-1"),
});

function parse<Schema extends z.ZodType>(schema: Schema, variables: object) {
  const { data, error } = schema.safeParse(variables);
  if (!error) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path.join("")} ${message}.`).join("\n"),
  );
}

/** Half of the settings is an error: falling back to the disk would strand blobs on one machine. */
function readS3(variables: object) {
  if (!Object.keys(s3Environment.shape).some((name) => name in variables)) return undefined;
  const env = parse(s3Environment, variables);
  return {
    endpoint: env.S3_ENDPOINT,
    bucket: env.S3_BUCKET,
    region: env.S3_REGION,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  };
}

export function readSettings(variables: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ""));
  const env = parse(environment, given);
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.VAULT_DATA_DIR),
    webDir: env.VAULT_WEB_DIR && resolve(env.VAULT_WEB_DIR),
    databaseUrl: env.DATABASE_URL,
    s3: readS3(given),
    publicUrl: env.PUBLIC_URL,
    proxyHops: env.PUBLIC_URL ? env.PROXY_HOPS : 0,
  };
}
