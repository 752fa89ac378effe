import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { useEffect, useImperativeHandle } from "react";
import { expect, test, vi } from "vitest";

import { makeJpeg, makeMov } from "@photo-vault/test-kit";

import { microphone } from "../../device/voice";
import { enterPin, renderVault, tap } from "../../testing/app";
import { getEngine } from "../engine";

const camera = vi.hoisted(() => ({ files: [], stop: () => {}, props: {} }));

function captured(name, bytes) {
  const folder = `${Paths.cache.uri.replace(/\/$/u, "")}/Camera`;
  mkdirSync(fileURLToPath(folder), { recursive: true });
  const uri = `${folder}/${name}`;
  writeFileSync(fileURLToPath(uri), bytes);
  camera.files.push(fileURLToPath(uri));
  return { uri };
}

vi.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: function CameraView({ ref, onCameraReady, ...props }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => captured("a.jpg", makeJpeg()),
      recordAsync: () =>
        new Promise((resolve) => (camera.stop = () => resolve(captured("b.mov", makeMov())))),
      stopRecording() {
        camera.stop();
        camera.stop = () => {};
      },
    }));
    useEffect(() => {
      camera.props = props;
      onCameraReady();
      // oxlint-disable-next-line exhaustive-deps -- a camera reports once that it is ready
    }, []);
    return null;
  },
}));

const types = async () =>
  (await getEngine().state.getState().vault.items.rowsWhere("TRUE ORDER BY type", [])).map(
    ({ type }) => type,
  );

async function pressShutter() {
  await vi.waitFor(() => expect(screen.getByTestId("shutter")).toBeEnabled(), 20_000);
  await tap("shutter");
}

test("a photo and a silent recording that a lock ends reach the vault, and leave no file", async () => {
  vi.spyOn(microphone, "request").mockResolvedValue(false);
  await renderVault();
  for (const id of ["add", "add-camera", "beauty"]) await tap(id);
  await pressShutter();
  await screen.findByText("Photo saved in your vault.");

  await tap("mode-video");
  await screen.findByText(/^Videos will have no sound/);
  await pressShutter();
  await screen.findByTestId("recording-time");
  expect(camera.props).toMatchObject({ mode: "video", mute: true });
  await act(async () => getEngine().lock());
  await vi.waitFor(() => expect(camera.files.map(existsSync)).toEqual([false, false]), 20_000);

  await enterPin();
  await screen.findByTestId("vault-screen");
  await expect.poll(types, { timeout: 20_000 }).toEqual(["photo", "video"]);
});

test("a scanned page is edited by a screen reader, and leaving asks before it is lost", async () => {
  const vault = await renderVault();
  for (const id of ["add", "add-scan"]) await tap(id);
  await pressShutter();
  await fireEvent(await screen.findByTestId("picture-room"), "layout", {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });
  await fireEvent(await screen.findByTestId("corner-0"), "accessibilityAction", {
    nativeEvent: { actionName: "ArrowRight" },
  });
  await expect.poll(() => vault.slot.inbox.ids("draft"), { timeout: 20_000 }).toHaveLength(1);
  for (const id of ["scan-keep", "back", "cancel"]) await tap(id);
  expect(await vault.slot.inbox.ids("scan")).toHaveLength(1);
  for (const id of ["back", "confirm"]) await tap(id);
  await screen.findByTestId("vault-screen");
  expect([await vault.slot.inbox.ids("scan"), await vault.slot.inbox.ids("draft")]).toEqual([
    [],
    [],
  ]);
});
