import type { ByteSource } from "@photo-vault/core";
import type {
  AlarmAccess,
  Alarms,
  GalleryAccess,
  GalleryPick,
  IconVariant,
  IncomingFile,
  Destination,
} from "@photo-vault/vault";

export type { Destination, OutgoingFile } from "@photo-vault/vault";

export interface GalleryEntry extends GalleryPick {
  isVideo: boolean;
}

export interface GalleryPicker {
  /** Asks for the whole library (in a browser, for a folder) unless it is held. Call it from a tap. */
  requestAccess(): Promise<GalleryAccess>;
  /** Browser only: grants another folder in place of the present one. */
  changeFolder?: () => Promise<GalleryAccess>;
  /** iOS only, with full access: the system picker's asset ids. Elsewhere the app shows its own grid. */
  pickAssets?: () => Promise<GalleryPick[]>;
  /** Photos and videos, newest first, a page at a time. */
  list(): AsyncIterable<GalleryEntry[]>;
  /** A small picture for the grid, never cached on disk. Null where there is none. */
  thumbnail(entry: GalleryEntry, signal?: AbortSignal): Promise<MediaUrl | null>;
}

/** System pickers that hand over copies, so the originals stay. An empty list means cancelled. */
export interface FilePicker {
  pickMedia(): Promise<IncomingFile[]>;
  pickDocuments(): Promise<IncomingFile[]>;
}

export interface MediaUrl {
  uri: string;
  release(): void;
}

/** Decrypted bytes as something that an image or a player can load. */
export interface MediaUrls {
  /** A small picture, held in memory only. */
  ofBytes(bytes: Uint8Array, mime: string): MediaUrl;
  /** Any size. Takes over `source` and closes it. A phone writes a temporary file until release. */
  ofSource(source: ByteSource, mime: string, signal: AbortSignal): Promise<MediaUrl>;
  /** For the lock. */
  releaseAll(): void;
}

export interface SaveOut {
  /** Null where the device has no gallery to save to. */
  toGallery: (() => Promise<Destination>) | null;
  /** A folder that the user picks; in a browser, downloads when `itemCount` is 1. Throws `cancelled`. */
  toFiles(itemCount: number): Promise<Destination>;
  /** The system's share sheet. */
  share: Destination;
}

export interface AlarmWords {
  title: string;
  body: string;
}

export interface DeviceAlarms extends Alarms {
  /** Call it from a tap. */
  request(): Promise<AlarmAccess>;
  /** Phones only: the system's page where a refusal can be taken back. */
  openSettings?: () => Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  background: string;
  /** Pages count from 1. First called once the document has opened. */
  onPage: (page: number, count: number) => void;
  onError: (error: unknown) => void;
}

export interface ScreenCapture {
  canBlock: boolean;
  /** Screenshots stay blocked until every caller that blocked them has allowed them again. */
  block(caller: string): Promise<void>;
  allow(caller: string): Promise<void>;
  /** The system's own cover in the app switcher, which is there before JavaScript can draw one. */
  hideFromSwitcher(): Promise<void>;
  isRecorded(): Promise<boolean>;
  /** Calls back when a recording starts. Returns a function that stops listening. */
  onRecording(listener: () => void): () => void;
}

export interface AppIcon {
  /** `name` is for a browser's tab. A phone's launcher has its own. */
  show(variant: IconVariant, name: string): Promise<void>;
}

export interface SilentCameraProps {
  /** Called once, with null where the camera gave no picture. */
  onShot: (photo: IncomingFile | null) => void;
}

export interface MessageNotices {
  /** Replaces the one before it. Without permission it shows nothing. */
  show(words: AlarmWords, channelName: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Microphone {
  isAllowed(): Promise<boolean>;
  request(): Promise<boolean>;
  /** Lets a voice message sound although the phone is set to silent. */
  preparePlayback(): Promise<void>;
  /** Resolves once it is recording, with the function that stops it. Throws `unavailable`. */
  record(): Promise<() => Promise<IncomingFile>>;
}

export interface CodeScannerProps {
  /** Called once, with the text of the first QR code in view. */
  onCode: (text: string) => void;
  onFail: () => void;
}

export interface CameraAccess {
  /** Asks the user unless it is already settled. */
  request(): Promise<boolean>;
  /** Phones only: the system's page where a refusal can be taken back. */
  openSettings?: () => Promise<void>;
}

/** A camera that is ready. `stem` is the file's name without its extension. */
export interface Lens {
  photograph(stem: string): Promise<IncomingFile>;
  /** Resolves when the recording has ended. */
  record(stem: string): Promise<IncomingFile>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  facing: "back" | "front";
  mode: "photo" | "video";
  sound: boolean;
  onReady: (lens: Lens) => void;
  onError: (error: unknown) => void;
}
