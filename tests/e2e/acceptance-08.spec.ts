import { addContact, bubble, openChat, say, signUpBoth } from "./harness/chat.ts";
import { expect, test } from "./harness/index.ts";

test("a message with a 30 s timer is removed from both devices", async ({ newDevice }) => {
  const [ada, bob] = [await newDevice(), await newDevice()];
  await signUpBoth(ada, bob);
  await addContact(ada, "bob");
  await say(ada, "This one stays");
  await openChat(bob, "ada");

  await ada.id("timer").click();
  await ada.id("timer-30").click();
  await expect(ada.text("Self-delete: 30 seconds")).toBeVisible();
  const sentAt = Date.now();
  await say(ada, "This one goes");
  await expect(bubble(bob, "This one goes")).toBeVisible();

  await expect(bubble(bob, "This one goes")).toBeHidden({ timeout: 90_000 });
  expect(Date.now() - sentAt).toBeGreaterThanOrEqual(30_000);
  for (const device of [ada, bob])
    await expect(device.id("message")).toHaveText([/This one stays/]);
});
