import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Audio from "expo-audio";
import * as Notifications from "expo-notifications";
import { preventScreenCaptureAsync } from "expo-screen-capture";
import { expect, onTestFinished, test, vi } from "vitest";

import { openChat } from "@photo-vault/chat";
import { sourceOf } from "@photo-vault/core";
import { accountOf, Device, makeJpeg, startServer, TEST_PIN } from "@photo-vault/test-kit";

import { screenCapture } from "../../device/screen-capture";
import { enterPin, phone, renderApp, tap } from "../../testing/app";

const soon = (check) => vi.waitFor(() => act(async () => check()), { timeout: 20_000 });

/** This app is Ada's. Bob is on a phone of his own, and has added her. */
async function withBob() {
  const server = await startServer();
  const device = await Device.signUp(server, "bob");
  onTestFinished(() => device.engine.close().then(server.close));
  phone.network.handler = server.handle;
  phone.network.sockets.connect = server.connect;
  const engine = await renderApp();
  await act(async () => {
    await engine.link.setAddress("https://vault.example.com");
    await engine.signUp(accountOf("ada"));
    await engine.setPin(TEST_PIN);
  });
  const bob = await openChat(device.vault);
  return { engine, server, bob, adaId: await bob.contacts.add("ada") };
}

async function openBob() {
  await tap("tab-chats");
  await fireEvent.press(await screen.findByText("bob"));
  await screen.findByTestId("message-input");
}

test("a one-time photo waits for the capture block, and a recording closes it", async () => {
  const { server, bob, adaId } = await withBob();
  const photo = { name: "a.jpg", open: async () => sourceOf(makeJpeg({ seed: 1 })) };
  await bob.composer.sendFile(adaId, photo, { oneTime: { moreSecure: true, inBrowser: false } });
  await openBob();
  const downloads = () => phone.network.log.filter((line) => line.startsWith("GET /api/blobs"));
  const closeViewer = async () => fireEvent.press(screen.getAllByTestId("back").at(-1));

  vi.mocked(preventScreenCaptureAsync).mockRejectedValueOnce(new Error("No key window"));
  await tap("message");
  await screen.findByText(/Screenshots couldn’t be blocked/);
  await closeViewer();
  vi.spyOn(screenCapture, "isRecorded").mockResolvedValueOnce(true);
  await tap("message");
  await screen.findByText(/The screen is being recorded/);
  await closeViewer();
  expect([downloads(), server.pieces.size]).toEqual([[], 1]);

  const listening = vi.spyOn(screenCapture, "onRecording");
  await tap("message");
  await screen.findByTestId("one-time-photo");
  await act(() => listening.mock.lastCall[0]());
  expect(screen.queryByTestId("attachment-viewer")).toBeNull();
  await screen.findByText("Opened");
  expect(server.pieces.size).toBe(0);
});

test("a lock stops the microphone, seals the recording and deletes its file", async () => {
  const { engine, bob, adaId } = await withBob();
  await bob.composer.sendText(adaId, "Tell me");
  await openBob();
  await fireEvent(screen.getByTestId("record"), "pressIn", { nativeEvent: { pageX: 300 } });
  await screen.findByTestId("recording");
  const recorder = Audio.AudioModule.AudioRecorder.latest;
  await act(() => phone.clock.advance(3000));

  await act(() => engine.lock());
  await soon(() => expect([recorder.isRecording, recorder.file.exists]).toEqual([false, false]));
  await enterPin();
  await openBob();
  expect(await screen.findByTestId("voice-time")).toHaveTextContent("0:03");
  expect(phone.holds("recorded sound")).toBe(false);
});

test("a notification is generic until previews are on, and a lock takes it away", async () => {
  const { engine, bob, adaId } = await withBob();
  vi.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true });
  const shown = () => vi.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0].content;
  await bob.composer.sendText(adaId, "One");
  await soon(() => expect(shown()).toEqual({ title: "New message", body: "" }));

  await tap("tab-settings");
  await tap("setting-previews");
  await screen.findByText(/show the sender and text/);
  await bob.composer.sendText(adaId, "Two");
  await soon(() => expect(shown()).toEqual({ title: "bob", body: "Two" }));
  vi.mocked(Notifications.dismissNotificationAsync).mockClear();
  await act(() => engine.lock());
  await soon(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("messages"));
});
