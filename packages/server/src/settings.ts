import { resolve } from "node:path";

import { z } from "zod";

export const settingsHelp = `Settings come from the environment:
  PORT                  Port to listen on; 0 takes any free one (default 8787)
  VAULT_DATA_DIR        Folder for the database and blobs (default ./data)
  VAULT_WEB_DIR         The app's browser build, served in local mode
  PUBLIC_URL            The https:// address that devices use. Setting it ends local mode
  HOST                  Address to listen on with PUBLIC_URL (default 127.0.0.1)
  PROXY_HOPS            Proxies in front of the server with PUBLIC_URL (default 1)`;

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
});

export function readSettings(variables: NodeJS.ProcessEnv) {
  const given = Object.entries(variables).filter(([, value]) => value !== "");
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map((issue) => `${issue.path.join("")} ${issue.message}.`).join("\n"),
    );
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.VAULT_DATA_DIR),
    webDir: env.VAULT_WEB_DIR && resolve(env.VAULT_WEB_DIR),
    publicUrl: env.PUBLIC_URL,
    proxyHops: env.PUBLIC_URL ? env.PROXY_HOPS : 0,
  };
}
