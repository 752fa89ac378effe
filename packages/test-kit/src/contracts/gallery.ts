import { readAll } from "@photo-vault/core";
import type { Gallery } from "@photo-vault/vault";

import { failsWith, holds, pattern, same, uniqueName } from "./check.ts";
import type { Contract } from "./check.ts";

/** A gallery with full access, where the user confirms deletions. */
export interface GallerySubject {
  gallery: Gallery;
  /** Does what the camera does. Returns the asset's id. */
  add(name: string, bytes: Uint8Array): string | Promise<string>;
  /** Does what another app does: changes the content under the same id. */
  edit(id: string, bytes: Uint8Array): void | Promise<void>;
}

async function keyOf(gallery: Gallery, id: string): Promise<string> {
  const key = (await gallery.describe(id))?.resources[0]?.key;
  holds(key !== undefined, "the asset has a resource");
  return key;
}

const addPhoto = ({ add }: GallerySubject) => add(`${uniqueName()}.jpg`, pattern(900));

export const galleryContract: Contract<GallerySubject> = {
  async "describes a photo as whole, and reads its exact bytes"({ gallery, add }) {
    const name = `Straße 写真 #1 100% ${uniqueName()}.jpg`;
    const id = await add(name, pattern(70_000));
    const asset = await gallery.describe(id);
    same(await gallery.access(), "full");
    same([asset?.id, asset?.complete, asset?.redacted], [id, true, false]);
    same(
      asset?.resources.map((resource) => [resource.role, resource.name]),
      [["original", name]],
    );
    same(await readAll(gallery.open(id, await keyOf(gallery, id))), pattern(70_000));
  },

  async "reads an edit of the same size under the same key"(subject) {
    const { gallery, edit } = subject;
    const id = await addPhoto(subject);
    const key = await keyOf(gallery, id);
    await readAll(gallery.open(id, key));
    await edit(id, pattern(900).reverse());
    same(await keyOf(gallery, id), key);
    same(await readAll(gallery.open(id, key)), pattern(900).reverse());
  },

  async "names a missing resource"(subject) {
    await failsWith("notFound", subject.gallery.open(await addPhoto(subject), "no-such-key"));
  },

  async "removes only what it is asked to, and then no longer finds it"(subject) {
    const { gallery } = subject;
    const [going, staying] = [await addPhoto(subject), await addPhoto(subject)];
    const key = await keyOf(gallery, going);
    await gallery.remove([]);
    await gallery.remove([going]);
    same(await gallery.describe(going), null);
    await failsWith("notFound", gallery.open(going, key));
    same(await readAll(gallery.open(staying, await keyOf(gallery, staying))), pattern(900));
  },
};
