import { mkdirSync } from "node:fs";

import { presets, reactNative } from "vitest-native";
import { defineConfig } from "vitest/config";

// Without this folder vitest-native shares one cache, with absolute paths, among all checkouts.
mkdirSync(new URL("apps/mobile/node_modules", import.meta.url), { recursive: true });

// Generous, so that a busy machine fails no test.
const patience = { testTimeout: 60_000, hookTimeout: 60_000 };

// vitest-native sets off the first two. The engine's own work changes screens outside `act`.
const noise = /resolves to two different files|^DrawerLayoutAndroid is|not wrapped in act/;

/** Screens on React Native's own code. Navigation is real; what needs a native runtime is doubled. */
const screensOn = (platform: "ios" | "android") => ({
  root: "apps/mobile",
  plugins: [
    reactNative({
      engine: "native",
      platform,
      presets: [
        presets.asyncStorage(),
        presets.bottomSheet(),
        presets.expo(),
        presets.flashList(),
        presets.gestureHandler(),
        presets.reanimated(),
        presets.safeAreaContext(),
        presets.svg(),
        presets.worklets(),
      ],
    }),
  ],
  test: {
    ...patience,
    name: platform,
    // Loaded later, with a cold cache, vitest-native would try to compile the preset with itself.
    execArgv: ["--require", "@react-native/babel-preset"],
    env: { SCREEN_TEST_PLATFORM: platform },
    include: ["src/**/*.test.tsx"],
    setupFiles: ["src/testing/native-doubles.tsx"],
  },
});

export default defineConfig({
  test: {
    maxWorkers: "100%",
    onConsoleLog: (log) => !noise.test(log),
    expect: { requireAssertions: true },
    projects: [
      {
        test: {
          ...patience,
          name: "packages",
          include: ["packages/*/src/**/*.test.ts", "tests/stored-data/*.test.ts"],
        },
      },
      {
        define: { __DEV__: "false" },
        resolve: { alias: { "react-native-quick-crypto": "node:crypto" } },
        test: {
          ...patience,
          name: "mobile",
          include: ["apps/mobile/{src,modules,plugins}/**/*.test.ts"],
        },
      },
      screensOn("ios"),
      screensOn("android"),
    ],
  },
});
