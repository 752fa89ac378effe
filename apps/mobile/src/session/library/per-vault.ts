import type { OpenVault } from "@photo-vault/vault";

/** One value for each unlock, made on first use and dropped on lock. */
export function perVault<Value>(make: (vault: OpenVault) => Value): (vault: OpenVault) => Value {
  const values = new WeakMap<OpenVault, Value>();
  return (vault) => {
    const known = values.get(vault);
    if (known) return known;
    const value = make(vault);
    values.set(vault, value);
    vault.signal.addEventListener("abort", () => values.delete(vault));
    return value;
  };
}
