import type { Device } from "@photo-vault/test-kit";

export const keptReasons = async ({ vault }: Device) =>
  Object.fromEntries(
    (await vault.removal.ledger.kept()).map(({ reason, ids }) => [reason, ids.length]),
  );

/** Says yes to every listed original, and returns how many stayed for each reason. */
export async function removeAll(device: Device) {
  const { removal } = device.vault;
  await removal.remove((await removal.ledger.kept()).flatMap(({ ids }) => ids));
  return keptReasons(device);
}
