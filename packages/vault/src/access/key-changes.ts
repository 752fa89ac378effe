import type { SecretKey } from "@photo-vault/core";

import { keyringFacts } from "./context.ts";
import type { AccessContext } from "./context.ts";
import type { Door } from "./door.ts";

/** What the Security screen changes in the keyring. Each needs the real vault open. */
export function createKeyChanges({ state, keyring, inTurn }: AccessContext, door: Door) {
  async function change(work: (deviceKey: SecretKey) => Promise<void>): Promise<void> {
    const deviceKey = door.deviceKey();
    await inTurn(() => work(deviceKey));
    state.setState(keyringFacts(keyring));
    const { hasDecoy } = await keyring.holdings(deviceKey);
    state.setState({ hasDecoy });
  }

  return {
    /** Throws `pinInUse` for the decoy's PIN. */
    changePin: (pin: string) => change((deviceKey) => keyring.setPin(deviceKey, pin)),
    /** Null turns the decoy off. Its items stay sealed, and come back with the next decoy PIN. */
    setDecoyPin: (pin: string | null) => change((deviceKey) => keyring.setDecoyPin(deviceKey, pin)),
    enableBiometrics: (prompt: string) =>
      change((deviceKey) => keyring.enrolBiometrics(deviceKey, prompt)),
    disableBiometrics: () => change(() => keyring.dropBiometrics()),
  };
}
