import { mkdirSync, readdirSync } from "node:fs";
import { join, relative } from "node:path";

export interface HandsetResource {
  /** A PHAssetResourceType: 1 photo, 2 video, 5 edited photo, 7 edit instructions, 9 Live clip. */
  type: number;
  name: string;
  bytes: Uint8Array;
}

export interface HandsetAsset {
  id: string;
  /** Android has exactly one. */
  resources: [HandsetResource, ...HandsetResource[]];
  live?: boolean;
  burst?: boolean;
  inCloud?: boolean;
  /** Whether the user included it when granting limited access. */
  selected?: boolean;
}

/** An error as Expo's modules throw it. */
export const coded = (code: string, message: string) => Object.assign(new Error(message), { code });

/**
 * The state of a phone under the library doubles, which were written from the libraries' source.
 * Its sandbox is a real folder. It outlives the app, so a test can launch the adapters again.
 */
export class Handset {
  readonly platform: "ios" | "android";
  readonly root: string;
  readonly assets = new Map<string, HandsetAsset>();
  readonly keychain = new Map<string, string>();
  readonly storage = new Map<string, string>();
  /** Paths, relative to the sandbox, that the native module was asked about. */
  readonly flushed = new Set<string>();
  readonly notBackedUp = new Set<string>();
  readonly networkListeners = new Set<(state: object) => void>();
  readonly shared: { name: string; bytes: Uint8Array }[] = [];

  nativeModule: "present" | "absent" | "failing" = "present";
  access: "all" | "limited" | "none" = "all";
  locationGranted = true;
  online = true;
  diskFull = false;
  /** The answer to the system's delete question, biometric prompt and folder picker. */
  userAgrees = true;
  appState: "active" | "background" = "active";
  galleryBroken = false;
  /** What the next system picker returns. */
  picked: { name: string; bytes: Uint8Array; assetId?: string }[] = [];
  /** Runs after a picker has made its copies, and before it returns. */
  duringPick?: () => Promise<void>;
  #added = 0;

  constructor(platform: Handset["platform"], root: string) {
    this.platform = platform;
    this.root = root;
    for (const name of ["Documents", "Caches", "tmp", "AppGroup", "Outside"]) {
      mkdirSync(this.path(name), { recursive: true });
    }
  }

  get ios(): boolean {
    return this.platform === "ios";
  }

  path(...names: string[]): string {
    return join(this.root, ...names);
  }

  /** Every file in the folders where libraries leave plaintext. */
  temporaryFiles(): string[] {
    return ["Caches", "tmp", "AppGroup"]
      .flatMap((name) => readdirSync(this.path(name), { recursive: true, withFileTypes: true }))
      .filter((entry) => entry.isFile())
      .map((entry) => relative(this.root, join(entry.parentPath, entry.name)))
      .sort();
  }

  addAsset(resources: HandsetAsset["resources"], traits: Partial<HandsetAsset> = {}): string {
    const number = ++this.#added;
    const id = this.ios
      ? `ph://A-${number}/L0/001`
      : `content://media/external/images/media/${number}`;
    this.assets.set(id, { id, resources, ...traits });
    return id;
  }

  /** An asset as the system shows it to the app: one that is hidden looks deleted. */
  visible(id: string): HandsetAsset | undefined {
    const asset = this.assets.get(id);
    return this.access === "all" || (this.access === "limited" && asset?.selected)
      ? asset
      : undefined;
  }

  /** What Android serves for a content URI. Without the grant, the location is zeroed in place. */
  contentOf(uri: string): Uint8Array | undefined {
    const bytes = this.visible(uri)?.resources[0].bytes;
    return bytes && !this.locationGranted ? Uint8Array.from(bytes).fill(0, 32, 48) : bytes;
  }
}
