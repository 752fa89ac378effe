/** Small readable values. User content is sealed before it goes here. */
export interface KeyValue {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Settings extends KeyValue {
  /** Removes every value, for a wipe. */
  clear(): Promise<void>;
}

/** Values under 2 KB that never leave this device. Keys match /^[\w.-]+$/. Entries can outlive an uninstall. */
export interface Secrets extends KeyValue {
  /** One value that only strong biometrics release, never the phone's passcode. */
  biometric: {
    available(): Promise<boolean>;
    set(value: string, prompt: string): Promise<void>;
    /** Null once enrolment has changed. Throws `cancelled`. */
    get(prompt: string): Promise<string | null>;
    remove(): Promise<void>;
  };
}
