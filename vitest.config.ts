import { defineConfig } from "vitest/config";

// Generous, so that a busy machine fails no test.
const patience = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    expect: { requireAssertions: true },
    projects: [
      { test: { ...patience, name: "packages", include: ["packages/*/src/**/*.test.ts"] } },
      {
        define: { __DEV__: "false" },
        resolve: { alias: { "react-native-quick-crypto": "node:crypto" } },
        test: {
          ...patience,
          name: "mobile",
          include: ["apps/mobile/{src,modules,plugins}/**/*.test.ts"],
        },
      },
    ],
  },
});
