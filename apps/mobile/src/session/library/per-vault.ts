import type { ItemSource, OpenVault } from "@photo-vault/vault";

/** One value for each unlock, made on first use and dropped on lock. */
export function perVault<Value, Source extends ItemSource = OpenVault>(
  make: (vault: Source) => Value,
): (vault: Source) => Value {
  const values = new WeakMap<Source, Value>();
  return (vault) => {
    const known = values.get(vault);
    if (known) return known;
    const value = make(vault);
    values.set(vault, value);
    vault.signal.addEventListener("abort", () => values.delete(vault));
    return value;
  };
}
