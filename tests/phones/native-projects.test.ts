import { execFileSync } from "node:child_process";
import { cpSync, existsSync, globSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

const root = resolve(import.meta.dirname, "../..");
const app = join(root, "apps/mobile");
// A copy, so that a developer's own ios and android folders are left alone.
const project = join(root, "node_modules/.cache/native-projects");
const read = (path) => readFileSync(resolve(project, path), "utf8");
const manifest = () => read("android/app/src/main/AndroidManifest.xml");
const disguises = ["Calculator", "Notes", "Weather", "Clock", "Compass"];
const languages = globSync("??{,.json}", { cwd: join(app, "src/kit/locales") }).map((name) =>
  name.slice(0, 2),
);
const clean = () => rmSync(project, { recursive: true, force: true });

beforeAll(() => {
  clean();
  mkdirSync(project, { recursive: true });
  for (const name of ["app.config.ts", "package.json", "assets", "plugins", "modules"]) {
    if (existsSync(join(app, name)))
      cpSync(join(app, name), join(project, name), { recursive: true });
  }
  execFileSync("expo", ["prebuild", "--no-install"], { cwd: project, stdio: "pipe" });
});
afterAll(clean);

function permissionsIn(xml) {
  return [...xml.matchAll(/<uses-permission\s[^>]*>/g)].map(([tag]) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1],
    removed: tag.includes('tools:node="remove"'),
  }));
}

describe("Android", () => {
  test("asks only for what the app uses, counting what libraries add", () => {
    const libraries = globSync(
      "{node_modules,node_modules/@*,apps/mobile/modules}/*/android/src/main/AndroidManifest.xml",
      {
        cwd: root,
      },
    );
    const all = [manifest(), ...libraries.map((path) => read(join(root, path)))].flatMap(
      permissionsIn,
    );
    const removed = new Set(all.filter((each) => each.removed).map((each) => each.name));
    const asked = new Set(all.map((each) => each.name)).difference(removed);

    expect([...asked].sort()).toEqual([
      "ACCESS_MEDIA_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "DETECT_SCREEN_RECORDING",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("keeps photo access on Android 14 and later", () => {
    expect(manifest()).toMatch(/READ_MEDIA_IMAGES" tools:node="replace"/);
  });

  test("is left out of backups and of transfers to a new phone", () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/no_extraction"');
    const rules = read("android/app/src/main/res/xml/no_extraction.xml");
    expect(rules).toMatch(/<device-transfer>.*<exclude domain="root"/s);
    expect(rules).not.toContain("<include");
  });

  test("links no ML Kit", () => {
    expect(read("android/gradle.properties")).toContain("barcode-scanner-enabled=false");
    expect(read("android/gradle.properties")).toContain("document-scanner-enabled=false");
    expect(JSON.parse(read("package.json")).expo.autolinking.android.buildFromSource).toContain(
      "expo-camera",
    );
  });

  test("never starts Firebase", () => {
    expect(manifest()).toMatch(/FirebaseInitProvider"[^>]*tools:node="remove"/);
    expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
    expect(existsSync(join(project, "android/app/google-services.json"))).toBe(false);
  });

  test("has five disguises, each with its own name and icon, that take shares and links too", () => {
    const filtersIn = (xml) => xml.match(/<intent-filter.*?<\/intent-filter>/gs);
    const main = /<activity android:name="\.MainActivity".*?<\/activity>/s.exec(manifest())[0];
    const aliases = manifest().match(/<activity-alias.*?<\/activity-alias>/gs);
    expect(aliases).toHaveLength(5);
    for (const [index, disguise] of disguises.entries()) {
      const name = disguise.toLowerCase();
      expect(aliases[index]).toContain(`android:label="@string/disguise_${name}"`);
      expect(aliases[index]).toContain('android:enabled="false"');
      expect(filtersIn(aliases[index])).toEqual(filtersIn(main));
      expect(read("android/app/src/main/res/values/disguises.xml")).toContain(`>${disguise}<`);
      expect(read(`android/app/src/main/res/mipmap-anydpi-v26/ic_launcher_${name}.xml`)).toContain(
        name,
      );
    }
    expect(main).toContain('"android.intent.action.SEND"');
  });

  test("offers each language in the system's settings, and names the disguises in it", () => {
    for (const language of languages) {
      const values = language === "en" ? "values" : `values-${language}`;
      expect(read("android/app/src/main/res/xml/locales_config.xml")).toContain(`"${language}"`);
      expect(
        read(`android/app/src/main/res/${values}/disguises.xml`).match(/>\p{L}+</gu),
      ).toHaveLength(5);
    }
  });

  test("receives one shared file or many", () => {
    expect(manifest()).toContain('"android.intent.action.SEND"');
    expect(manifest()).toContain('"android.intent.action.SEND_MULTIPLE"');
  });
});

describe("iOS", () => {
  const info = () => read("ios/PhotoVault/Info.plist");

  test("explains each permission in our own words", () => {
    const texts = [...info().matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)];
    expect(texts.map(([, name]) => name).sort()).toEqual([
      "Camera",
      "FaceID",
      "LocalNetwork",
      "Microphone",
      "Motion",
      "PhotoLibrary",
      "PhotoLibraryAdd",
    ]);
    for (const [, , text] of texts) expect(text).not.toMatch(/PRODUCT_NAME|Expo/);
  });

  test("explains each permission in each of the app's languages", () => {
    const keys = info()
      .match(/NS\w+UsageDescription/g)
      .sort();
    const texts = languages.flatMap((language) => {
      const file = `${language}.lproj/InfoPlist.strings`;
      const lines = [...read(`ios/PhotoVault/Supporting/${file}`).matchAll(/"(\w+)" = "(.+)";/g)];
      expect(lines.map(([, key]) => key).sort()).toEqual(keys);
      expect(read("ios/PhotoVault.xcodeproj/project.pbxproj")).toContain(file);
      expect(info()).toContain(`<string>${language}</string>`);
      return lines.map((line) => line[2]);
    });
    expect(new Set(texts).size).toBe(6 * keys.length);
  });

  test("shows no files to the Files app, runs nothing in the background and takes no push", () => {
    expect(info()).not.toMatch(/UIFileSharingEnabled|UIBackgroundModes/);
    expect(read("ios/PhotoVault/PhotoVault.entitlements")).not.toMatch(/aps-environment|icloud/);
  });

  test("has the five disguises' icons", () => {
    const names = /ALTERNATE_APPICON_NAMES = (.*?);/s.exec(
      read("ios/PhotoVault.xcodeproj/project.pbxproj"),
    )[1];
    for (const name of disguises) {
      expect(names).toContain(name);
      expect(read(`ios/PhotoVault/Images.xcassets/${name}.appiconset/Contents.json`)).toContain(
        ".png",
      );
    }
  });

  test("has a share extension in the app's group", () => {
    const group = /<string>(group\..*?)</.exec(read("ios/PhotoVault/PhotoVault.entitlements"))[1];
    expect(read("ios/ShareExtension/ShareExtension.entitlements")).toContain(group);
    expect(read("ios/PhotoVault.xcodeproj/project.pbxproj")).toContain("ShareExtension.appex");
  });
});
