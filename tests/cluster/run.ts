// Starts PostgreSQL and an S3 store on loopback, and runs the server's tests against them.
import { spawn, spawnSync } from "node:child_process";
import type { ChildProcess, SpawnOptions } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import {
  chmodSync,
  chownSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createServer } from "node:net";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { AwsClient } from "aws4fetch";

const HOST = "127.0.0.1";
const NOBODY = 65_534;

const folder = mkdtempSync(join(tmpdir(), "vault-cluster-"));
const program = (name: string) => join(folder, "tools/bin", name);
const secret = randomBytes(16).toString("hex");
const children: ChildProcess[] = [];

function mustRun(command: string, args: string[], options: SpawnOptions = {}): void {
  const { status, error } = spawnSync(command, args, {
    stdio: ["ignore", "ignore", "inherit"],
    ...options,
  });
  if (status !== 0) throw new Error(`${command} failed. ${error?.message ?? ""}`);
}

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

async function start(name: string, args: string[], isReady: () => Promise<boolean>, user = {}) {
  const log = join(folder, `${name}.log`);
  const output = openSync(log, "w");
  const child = spawn(program(name), args, {
    cwd: folder,
    stdio: ["ignore", output, output],
    ...user,
  });
  children.push(child);
  for (let tries = 0; tries < 480 && child.exitCode === null; tries++) {
    if (await isReady().catch(() => false)) return;
    await sleep(250);
  }
  throw new Error(`${name} did not start:\n${readFileSync(log, "utf8").slice(-4000)}`);
}

async function startPostgres(port: string) {
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  const [data, passwordFile] = [join(folder, "postgres"), join(folder, "password")];
  mkdirSync(data);
  writeFileSync(passwordFile, secret, { mode: 0o600 });
  if (user) for (const path of [data, passwordFile]) chownSync(path, user.uid, user.gid);
  const login = ["-U", "vault", "-A", "scram-sha-256", "--pwfile", passwordFile];
  mustRun(program("initdb"), ["-D", data, "-E", "UTF8", "--no-sync", ...login], {
    cwd: folder,
    ...user,
  });
  const isReady = async () =>
    spawnSync(program("pg_isready"), ["-h", HOST, "-p", port]).status === 0;
  await start("postgres", ["-D", data, "-h", HOST, "-p", port, "-k", ""], isReady, user);
  return { DATABASE_URL: `postgres://vault:${secret}@${HOST}:${port}/postgres` };
}

async function startS3(ports: number[]) {
  const [data, config] = [join(folder, "s3"), join(folder, "s3.json")];
  mkdirSync(data);
  const credentials = [{ accessKey: "vault", secretKey: secret }];
  const identities = [{ name: "vault", credentials, actions: ["Admin", "Read", "Write", "List"] }];
  writeFileSync(config, JSON.stringify({ identities }), { mode: 0o600 });
  const listeners = ["s3", "master", "volume", "filer"].flatMap((part, n) => [
    `-${part}.port=${ports[2 * n]}`,
    `-${part}.port.grpc=${ports[2 * n + 1]}`,
  ]);
  const args = [
    ["server", "-s3", `-dir=${data}`, `-s3.config=${config}`, ...listeners, "-s3.port.iceberg=0"],
    [`-ip=${HOST}`, `-ip.bind=${HOST}`, "-master.telemetry=false"],
    ["-master.volumeSizeLimitMB=256", "-volume.max=32", "-volume.preStopSeconds=0"],
  ].flat();

  const endpoint = `http://${HOST}:${ports[0]}`;
  const client = new AwsClient({
    accessKeyId: "vault",
    secretAccessKey: secret,
    service: "s3",
    retries: 0,
  });
  await start("weed", args, async () => {
    await client.fetch(`${endpoint}/vault`, { method: "PUT" });
    return (await client.fetch(`${endpoint}/vault/ready`, { method: "PUT", body: "yes" })).ok;
  });
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: "vault",
    S3_ACCESS_KEY_ID: "vault",
    S3_SECRET_ACCESS_KEY: secret,
  };
}

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => children.forEach((child) => child.kill("SIGINT")));
}

try {
  if (spawnSync("micromamba", ["--version"]).error) {
    throw new Error("Install micromamba, which fetches PostgreSQL and SeaweedFS, and try again.");
  }
  chmodSync(folder, 0o711);
  const tools = ["-p", join(folder, "tools"), "-c", "conda-forge", "postgresql", "seaweedfs"];
  mustRun("micromamba", ["create", "-qy", ...tools]);
  const [postgresPort, ...s3Ports] = await freePorts(9);
  const settings = { ...(await startPostgres(String(postgresPort))), ...(await startS3(s3Ports)) };

  const asked = process.argv.slice(2);
  const tests = spawn("vitest", ["run", ...(asked.length > 0 ? asked : ["packages/server"])], {
    stdio: "inherit",
    env: { ...process.env, VAULT_TEST_CLUSTER: JSON.stringify(settings) },
  });
  children.push(tests);
  process.exitCode = (await once(tests, "exit"))[0] ?? 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  const running = children.filter((child) => child.exitCode === null && child.signalCode === null);
  // For PostgreSQL, SIGINT is the shutdown that does not wait for its clients.
  await Promise.all(running.map((child) => child.kill("SIGINT") && once(child, "exit")));
  rmSync(folder, { recursive: true, force: true });
}
