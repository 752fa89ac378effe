import { act, renderHook, waitFor } from "@testing-library/react-native";
import { afterEach, expect, test, vi } from "vitest";

import { screenCapture } from "../device/screen-capture";
import { useCaptureBlock } from "./use-capture-block";

afterEach(() => void vi.restoreAllMocks());

test("it says blocked only once the system has, and each caller ends only its own block", async () => {
  const system = Promise.withResolvers();
  const block = vi.spyOn(screenCapture, "block").mockReturnValue(system.promise);
  const allow = vi.spyOn(screenCapture, "allow");
  const [first, second] = [await renderHook(useCaptureBlock), await renderHook(useCaptureBlock)];
  expect(first.result.current).toBe("pending");
  await act(async () => system.resolve());
  expect([first.result.current, second.result.current]).toEqual(["blocked", "blocked"]);

  await first.unmount();
  expect(block.mock.calls[0]).not.toEqual(block.mock.calls[1]);
  expect(allow.mock.calls).toEqual([block.mock.calls[0]]);
});

test("a block that the system refuses is a failure", async () => {
  vi.spyOn(screenCapture, "block").mockRejectedValue(new Error("No key window"));
  const { result } = await renderHook(useCaptureBlock);
  await waitFor(() => expect(result.current).toBe("failed"));
});

test.each(["before", "after"])("a recording that starts %s the block is reported", async (when) => {
  vi.spyOn(screenCapture, "block").mockResolvedValue();
  vi.spyOn(screenCapture, "isRecorded").mockResolvedValue(when === "before");
  const watch = vi.spyOn(screenCapture, "onRecording");
  const onRecording = vi.fn();
  const { result } = await renderHook(() => useCaptureBlock(onRecording));
  if (when === "after") await act(async () => watch.mock.lastCall[0]());
  await waitFor(() => expect(result.current).toBe("recorded"));
  expect(onRecording).toHaveBeenCalledOnce();
});
