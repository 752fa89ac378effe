import { randomBytes } from "node:crypto";

import {
  chatCalls,
  chatRoutes,
  contactRoutes,
  deviceRoutes,
  piecePath,
  planRoutes,
  reportRoutes,
  sharingRoutes,
} from "@photo-vault/core";

import { newId } from "../secrets.ts";
import { base64, startServer } from "./harness.ts";

export const copies = () => ({ envelope: base64(), ownCopy: base64() });

/** An owner who has used every part of the server, and the people around her. */
export async function startCircle() {
  const started = await startServer();
  const { server, signUp, signIn } = started;
  const [owner, friend, viewer, blocked, stranger] = [
    await signUp("owner"),
    await signUp("friend"),
    await signUp("viewer"),
    await signUp("blocked"),
    await signUp("stranger"),
  ];
  type Member = typeof owner;
  const revoked = await signIn(owner);
  await owner.call(deviceRoutes.revoke, { id: revoked.deviceId });
  const receipt = JSON.stringify({ userId: owner.userId, tier: "plus", period: "month" });
  await owner.call(planRoutes.redeem, { receipt });

  const record = { id: newId(), sealed: base64(), blobId: await owner.upload(randomBytes(10)) };
  await owner.push(record.id, 0, record.sealed, [record.blobId]);
  const looseBlobId = await owner.upload(randomBytes(10));

  const share = { shareId: newId(), epoch: 1 };
  await owner.call(sharingRoutes.create, { ...share, title: base64(), envelope: base64() });
  for (const guest of [friend, viewer, blocked]) {
    const role = guest === viewer ? "view" : "add";
    const grant = { userId: guest.userId, envelope: base64(), voucher: newId() };
    await owner.call(sharingRoutes.invite, { ...share, ...grant, role });
    await guest.call(sharingRoutes.accept, share);
  }
  await owner.call(contactRoutes.block, { userId: blocked.userId, blocked: true });

  async function addToShare(adder: Member) {
    const item = { id: newId(), sealed: base64(), blobId: await adder.upload(randomBytes(10)) };
    await adder.call(sharingRoutes.add, { ...share, ...item, blobIds: [item.blobId] });
    return item;
  }

  async function sendPhoto(from: Member, to: Member) {
    const photo = { id: newId(), blobId: newId(), copies: copies(), withheldKey: base64() };
    await from.call(chatRoutes.reserve, { id: photo.blobId, size: 10 });
    await from.send("PUT", piecePath(photo.blobId, 0), randomBytes(10));
    const { boxKey } = to.account.identity;
    const message = {
      ...photo,
      peerId: to.userId,
      boxKey,
      blobIds: [photo.blobId],
      timerSec: null,
    };
    const socket = await server.connect(from.token ?? "", { onEvent() {}, onClose() {} });
    const answer = await socket.ask(chatCalls.send.event, message).finally(socket.close);
    if (answer.error) throw new Error(answer.error);
    return { ...photo, message };
  }

  async function report(by: Member, whom: Member, photo: { id: string; blobId: string }) {
    const evidence = { text: "", file: { id: photo.blobId, key: base64(), name: "photo" } };
    const about = { userId: whom.userId, messageId: photo.id };
    await by.call(reportRoutes.file, { ...about, reason: "spam", note: "", evidence });
  }

  const [item, friendsItem] = [await addToShare(owner), await addToShare(friend)];
  const [sent, received] = [await sendPhoto(owner, friend), await sendPhoto(friend, owner)];
  await report(owner, friend, received);
  await report(friend, owner, sent);

  const people = { owner, friend, viewer, blocked, stranger, revoked };
  const things = { receipt, record, looseBlobId, share, item, friendsItem, sent, received };
  return { ...started, ...people, ...things, sendPhoto };
}
