import { AppError } from "@photo-vault/core";
import type { KeyValue, Secrets } from "@photo-vault/vault";

const SECRET_BYTES = 2048;

export function keyValueOver(values: Map<string, string>): KeyValue {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

export class Keychain {
  readonly values = new Map<string, string>();
  biometricsEnrolled = true;
  /** Whether the face or finger shown to the prompt is accepted. */
  biometricsPass = true;
  prompts = 0;
  biometricValue: string | null = null;

  /** A new finger or face makes the system forget what the old set guarded. */
  changeEnrolment(): void {
    this.biometricValue = null;
  }

  readonly port: Secrets = {
    ...keyValueOver(this.values),
    set: async (key, value) => {
      if (!/^[\w.-]+$/u.test(key)) throw new Error(`The keychain refuses the key "${key}".`);
      if (Buffer.byteLength(value) > SECRET_BYTES) throw new Error(`"${key}" is too large.`);
      this.values.set(key, value);
    },
    biometric: {
      available: async () => this.biometricsEnrolled,
      set: async (value) => {
        if (!this.biometricsEnrolled) throw new AppError("unavailable");
        this.biometricValue = value;
      },
      get: async () => {
        if (!this.biometricsEnrolled || this.biometricValue === null) return null;
        this.prompts++;
        if (!this.biometricsPass) throw new AppError("cancelled");
        return this.biometricValue;
      },
      remove: async () => {
        this.biometricValue = null;
      },
    },
  };
}
