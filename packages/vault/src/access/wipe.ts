import { keyringFacts } from "./context.ts";
import type { AccessContext } from "./context.ts";
import { destroyDeviceSecret } from "./pin.ts";
import { defaultPreferences } from "./preferences.ts";

const MARKER = "wiping";

/** Replaces the wrapped keys with a marker in one write. From then on the wipe cannot be undone. */
export async function markWipe({ store, keyring }: AccessContext): Promise<void> {
  if (!keyring.exists) return;
  const slotNames = Object.values(keyring.ring.slots).filter((name) => name !== null);
  await store.replaceAll(MARKER, slotNames);
  keyring.forget();
}

/**
 * Leaves a device without a keyring clean. At launch it ends a wipe that was cut short, and drops
 * the Keychain entries of an earlier install.
 */
export async function clearDevice(context: AccessContext): Promise<void> {
  const { ports, link } = context;
  await destroyDeviceSecret(ports);
  await ports.secrets.biometric.remove();
  await link.forget();
  await eraseMarked(context);
}

/** Deletes what a wipe's marker names, if there is one. */
export async function eraseMarked(context: AccessContext): Promise<void> {
  const { ports, state, link, store, keyring, slots, tries } = context;
  const slotNames = await store.get<string[]>(MARKER);
  if (slotNames === null) return;
  for (const name of slotNames) await slots.erase(name);
  await ports.files.eraseTemporary?.();
  await ports.settings.clear();
  // The server's address is how the user gets back in, and tells nothing about the vault.
  await link.setAddress(link.status.getState().address).catch(() => {});
  await store.replaceAll(MARKER, null);
  await tries.load();
  state.setState({ ...keyringFacts(keyring), security: defaultPreferences });
}
