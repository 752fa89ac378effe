import { defineConfig } from "@playwright/test";

import base from "../../playwright.config.ts";

export default defineConfig(base, { testDir: ".", timeout: 20 * 60_000, workers: 1 });
