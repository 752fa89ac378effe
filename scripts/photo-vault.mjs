#!/usr/bin/env node
// The installed command. It runs the server under Node 24, whichever Node started it.
import { homedir } from "node:os";
import { join } from "node:path";

import { provideNode, root, runInTurn } from "./toolchain.mjs";

const args = process.argv.slice(2);
const cache = join(process.env.XDG_CACHE_HOME ?? join(homedir(), ".cache"), "photo-vault");
// Every option only prints something, which any Node can do.
const node = args.length > 0 ? process.execPath : provideNode(join(cache, "node"));

process.env.VAULT_WEB_DIR ??= join(root, "dist/web");
await runInTurn([[node, join(root, "dist/server/cli.js"), ...args]], process.cwd());
