import { writeFileSync } from "node:fs";

import type * as FileSystem from "expo-file-system";

/** Stands in for expo-audio's recorder: it fills a file in the cache, and is dead once released. */
export function recorderDouble(fileSystem: unknown) {
  const { File, Paths } = fileSystem as typeof FileSystem;
  return class Recorder {
    static latest: Recorder | undefined;
    file = new File(Paths.cache, "recording.m4a");
    uri: string | null = null;
    isRecording = false;
    #released = false;

    constructor() {
      Recorder.latest = this;
    }

    async prepareToRecordAsync() {
      this.file.create();
      this.uri = this.file.uri;
    }

    record() {
      this.isRecording = true;
    }

    async stop() {
      await Promise.resolve();
      if (this.#released) throw new Error("The recorder was released.");
      writeFileSync(new URL(this.file.uri), "recorded sound");
      this.isRecording = false;
    }

    release() {
      this.#released = true;
    }
  };
}
