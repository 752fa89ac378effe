import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";

import { AppError } from "@photo-vault/core";

import { hold, incomingFile } from "./phone/temporary";
import type { Microphone } from "./types";

const { ios, android, web: _web, ...common } = RecordingPresets.HIGH_QUALITY;

const setMode = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

export const microphone: Microphone = {
  isAllowed: async () => (await getRecordingPermissionsAsync()).granted,
  request: async () => (await requestRecordingPermissionsAsync()).granted,
  preparePlayback: () => setAudioModeAsync({ playsInSilentMode: true }),

  async record() {
    // Not the library's hook, which would release the recorder while a lock is still stopping it.
    const options = { ...common, ...(Platform.OS === "ios" ? ios : android) };
    const recorder = new AudioModule.AudioRecorder(options);
    const finish = () => {
      recorder.release();
      setMode(false).catch(() => {});
    };
    try {
      await setMode(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (cause) {
      finish();
      throw new AppError("unavailable", { cause });
    }
    const uri = recorder.uri ?? "";
    const letGo = hold(uri);

    return async () => {
      try {
        await recorder.stop();
        return incomingFile(uri, "voice.m4a");
      } finally {
        letGo();
        finish();
      }
    };
  },
};
