import { defineConfig } from "@playwright/test";

// The waits are generous, so that a busy machine fails no test.
export default defineConfig({
  testDir: "tests/e2e",
  testMatch: "*.spec.ts",
  timeout: 300_000,
  expect: { timeout: Number(process.env.E2E_WAIT_MS ?? 60_000) },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
});
