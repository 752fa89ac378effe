import { addContact, bubble, openChat, say, signUpBoth } from "./harness/chat.ts";
import { expect, test } from "./harness/index.ts";

test("someone who is blocked can neither message nor invite", async ({ newDevice }) => {
  const [ada, bob] = [await newDevice(), await newDevice()];
  await signUpBoth(ada, bob);
  await addContact(ada, "bob");
  await say(ada, "Before");
  await openChat(bob, "ada");
  await bob.id("conversation-menu").click();
  await bob.id("block").click();
  await bob.id("confirm").click();
  await expect(bob.id("blocked")).toBeVisible();

  await say(ada, "While blocked");
  await expect(bubble(ada, "While blocked").getByTestId("state-sent")).toBeVisible();

  await ada.id("back").click();
  await ada.id("tab-vault").click();
  await ada.id("add").click();
  await ada.button("New album").click();
  await ada.id("prompt").fill("Trip");
  await ada.id("prompt").press("Enter");
  await expect(ada.id("album-more").or(ada.id("album-tile"))).toBeVisible();
  if (await ada.id("album-tile").isVisible()) await ada.id("album-tile").click();
  await ada.id("album-more").click();
  await ada.id("album-share").click();
  await ada.id("invite-username").fill("bob");
  await ada.id("invite").click();
  await expect(ada.text(/This person can’t be invited/)).toBeVisible();

  // A later message that does arrive shows that the blocked one is not merely slow.
  await bob.button("Unblock").click();
  await expect(bob.id("message-input")).toBeVisible();
  await ada.page.keyboard.press("Escape");
  await ada.id("back").click();
  await openChat(ada, "bob");
  await say(ada, "After");
  await expect(bob.id("message")).toHaveText([/Before/, /After/]);
  await expect(bubble(ada, "While blocked").getByTestId("state-sent")).toBeVisible();
});
