import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { expect, test } from "vitest";

import { fromText, sourceOf } from "@photo-vault/core";

import { services } from "../../session/services";
import { phone, renderVault, tap } from "../../testing/app";

const lease = { name: "Lease.docx", open: async () => sourceOf(fromText("The tenant agrees.")) };

test("a shared file is filed, given a date with the system's picker, and renamed", async () => {
  phone.clock.setNow(new Date(2030, 0, 15, 12).getTime());
  const vault = await renderVault();
  await act(() => services().shareIn.receive([lease]));
  await screen.findByTestId("share-in-file");
  await tap("share-in-documents");
  await userEvent.press((await screen.findAllByText("Documents")).at(-1));
  await tap("import-done");
  await tap("tab-documents");
  await tap("file-row");

  await tap("expiry");
  if (Platform.OS === "android") await tap("date");
  await fireEvent(
    await screen.findByTestId("date-picker"),
    "valueChange",
    {},
    new Date(2030, 1, 1),
  );
  await userEvent.press(screen.getByText("7 days"));
  await tap("confirm");
  await screen.findByText("Reminders are off");

  await tap("rename");
  await fireEvent.changeText(await screen.findByTestId("prompt"), " Flat ");
  await tap("confirm");
  await screen.findByText("Flat.docx");

  expect(await vault.items.expiring()).toMatchObject([
    { name: "Flat.docx", expiresOn: "2030-02-01", reminderDays: 7 },
  ]);
});
