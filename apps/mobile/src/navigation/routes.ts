import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ItemQuery } from "@photo-vault/vault";

export type TabRoutes = {
  Vault: undefined;
  Documents: undefined;
  Chats: undefined;
  Settings: undefined;
};

/** Every screen of an open vault, with its parameters. Each has a line in shell/screens.ts. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Album: { albumId: string };
  /** With a query, swiping goes through its items. */
  Viewer: { itemId: string; query?: ItemQuery };
  Trash: undefined;
  SharedAlbums: undefined;
  SharedAlbum: { shareId: string };
  SharedViewer: { shareId: string; itemId: string };
  Editor: { itemId: string };
  Trim: { itemId: string };
  /** Without items, it takes up the album's unsaved collage. */
  Collage: { albumId: string; itemIds?: string[] };
  Scan: { albumId: string };
  Folder: { albumId: string };
  Document: { itemId: string };
  SecurityAlbum: undefined;
  ShareIn: undefined;
  Conversation: { peerId: string };
  AddContact: undefined;
  Profile: { userId: string };
  SendToChat: { itemIds: string[] } | { inboxIds: string[] };
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Devices: undefined;
  Plan: undefined;
  RecoveryKey: undefined;
  Import: { albumId: string };
  ImportProgress: undefined;
  Originals: undefined;
  Security: undefined;
  ChoosePin: { which: "real" | "decoy" };
  IntruderLog: undefined;
  SelfCheck: undefined;
  LeaveDemo: { by: "signUp" | "signIn" };
  SignInAgain: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
