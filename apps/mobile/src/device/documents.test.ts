import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";

import { describe, expect, test, vi } from "vitest";

import { readAll, toText } from "@photo-vault/core";

import { launch, newHandset } from "./testing/launch";

function write(folder, name, text) {
  const uri = `${folder.uri.replace(/\/$/, "")}/${encodeURIComponent(name)}`;
  const path = fileURLToPath(uri);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
  return { uri, path };
}

async function start(platform) {
  const app = await launch(newHandset(platform));
  const native = await import("react-native");
  const Linking = { addEventListener() {}, getInitialURL: async () => null };
  vi.doMock("react-native", () => ({ ...native, Linking }));
  return { ...app, Paths: (await import("expo-file-system")).Paths };
}

async function share(value) {
  let onChange;
  vi.doMock("expo-share-intent", () => ({
    getShareExtensionKey: () => "key",
    ShareIntentModule: {
      addListener: (_name, listener) => (onChange = listener),
      getShareIntent: async () => onChange({ value }),
      clearShareIntent() {},
    },
  }));
  const received = [];
  await (await import("./shared-files")).listenForSharedFiles((files) => received.push(...files));
  const texts = await Promise.all(received.map(async (file) => toText(await readAll(file.open()))));
  for (const file of received) await file.release();
  return received.map(({ name }, index) => `${name}: ${texts[index]}`);
}

describe("share-in", () => {
  test("on iOS the App Group's copies are read, then deleted with their thumbnails", async () => {
    const [group] = Object.values((await start("ios")).Paths.appleSharedContainers);
    const [clip, thumbnail] = [write(group, "1 é.mov", "clip"), write(group, "1.jpg", "frame")];
    const files = [{ path: clip.uri, thumbnail: thumbnail.uri, fileName: "Holiday.mov" }];

    expect(await share(JSON.stringify({ files }))).toEqual(["Holiday.mov: clip"]);
    expect([clip.path, thumbnail.path].filter(existsSync)).toEqual([]);
  });

  test("on Android two files with one name both arrive, and the user's original stays", async () => {
    const { Paths } = await start("android");
    const [first, second, original] = ["one", "two", "three"].map((text) =>
      write(Paths.document, text, text),
    );
    const copy = write(Paths.cache, "scan 100%.pdf", "two");
    const files = [
      { contentUri: first.uri, filePath: copy.path, fileName: "scan.pdf" },
      { contentUri: second.uri, filePath: copy.path, fileName: "scan.pdf" },
      { contentUri: original.uri, filePath: original.path, fileName: "a.jpg" },
      // The library puts this stray pair into the list.
      ["type", "file"],
    ];

    expect(await share({ files })).toEqual(["scan.pdf: one", "scan.pdf: two", "a.jpg: three"]);
    expect([existsSync(copy.path), existsSync(original.path)]).toEqual([false, true]);
  });
});

test.each([
  ["ios", { type: "calendar", year: 2099, month: 3, day: 29, hour: 9, minute: 0 }],
  ["android", { type: "date", date: new Date(2099, 2, 29, 9).getTime(), channelId: "reminders" }],
])("on %s new alarms replace our own and no others", async (platform, trigger) => {
  await start(platform);
  const scheduled = new Map([["chat", { identifier: "chat" }]]);
  vi.doMock("expo-notifications", () => ({
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    cancelScheduledNotificationAsync: async (id) => scheduled.delete(id),
    scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
  }));
  const alarms = (await import("./alarms")).createAlarms(() => ({ title: "a", body: "b" }));

  await alarms.replace([new Date(2099, 0, 1, 9).getTime()]);
  await alarms.replace([new Date(2099, 2, 29, 9).getTime()]);

  expect([...scheduled.values()].map((request) => request.trigger)).toEqual([undefined, trigger]);
});

test("a printed PDF is read and deleted, and one that lacks pages is refused", async () => {
  const { Paths } = await start("ios");
  let file;
  vi.doMock("react-native-quick-base64", () => ({ fromByteArray: () => "" }));
  vi.doMock("expo-print", () => ({
    printToFileAsync: async () => ({
      ...(file = write(Paths.cache, "out.pdf", "%PDF")),
      numberOfPages: 1,
    }),
  }));
  const { printPdf } = await import("./print");
  const [paper, page] = [{ width: 595, height: 842 }, { jpeg: new Uint8Array(1) }];

  expect(toText(await printPdf({ paper, pages: [page] }))).toBe("%PDF");
  await expect(printPdf({ paper, pages: [page, page] })).rejects.toMatchObject({
    code: "pdfFailed",
  });
  expect(existsSync(file.path)).toBe(false);
});
