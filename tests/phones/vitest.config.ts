import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["tests/phones/*.test.ts"],
    fileParallelism: false,
    testTimeout: 20 * 60_000,
    hookTimeout: 5 * 60_000,
  },
});
