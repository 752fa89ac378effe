import type { Routes, TabRoutes } from "../../navigation/routes";
import type { StackRoute } from "../screens";

/** The ids of what the test has put in the vault. */
type Furnishings = Record<
  "albumId" | "folderId" | "photo" | "other" | "video" | "letter" | "bob" | "shareId" | "sharedId",
  string
>;

/** For each route, the test id that shows once it has loaded, and its parameters. */
type Table = { [Name in StackRoute]: [testId: string | RegExp, params?: Routes[Name]] };

export const routeTable = (made: Furnishings): Table => ({
  Album: ["album-screen", { albumId: made.albumId }],
  Viewer: ["viewer-export", { itemId: made.photo }],
  Trash: ["trash-screen"],
  SharedAlbums: ["shared-album-row"],
  SharedAlbum: ["shared-album", { shareId: made.shareId }],
  SharedViewer: ["shared-save", { shareId: made.shareId, itemId: made.sharedId }],
  Editor: ["editor", { itemId: made.photo }],
  Trim: ["trim", { itemId: made.video }],
  Collage: ["collage", { albumId: made.albumId, itemIds: [made.photo, made.other] }],
  Scan: ["scan", { albumId: made.folderId }],
  Folder: ["file-row", { albumId: made.folderId }],
  Document: ["open-elsewhere", { itemId: made.letter }],
  SecurityAlbum: ["security-album"],
  Conversation: ["message", { peerId: made.bob }],
  AddContact: ["my-code"],
  Profile: ["verification", { userId: made.bob }],
  SendToChat: ["chat-row", { itemIds: [made.photo] }],
  Account: ["account-screen"],
  ChangePassword: ["forgot-password"],
  DeleteAccount: ["password"],
  Devices: ["devices-screen"],
  Plan: ["current-plan"],
  RecoveryKey: ["recovery-show"],
  Import: [/^(?:import|gallery)-screen$/u, { albumId: made.albumId }],
  ImportProgress: ["import-progress"],
  Originals: ["originals-screen"],
  Security: ["setting-face-down"],
  ChoosePin: ["choose-pin", { which: "decoy" }],
  IntruderLog: ["intruder-log-screen"],
  SelfCheck: ["run-self-check"],
  LeaveDemo: ["demo-items-move", { by: "signUp" }],
  SignInAgain: ["email"],
  ShareIn: ["share-in"],
});

export const tabTable: Record<keyof TabRoutes, string> = {
  Documents: "folder-row",
  Chats: "chat-row",
  Settings: "setting-security",
  Vault: "album-tile",
};
