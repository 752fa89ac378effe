import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { AccountScreen } from "../features/account/AccountScreen";
import { ChangePasswordScreen } from "../features/account/ChangePasswordScreen";
import { DeleteAccountScreen } from "../features/account/DeleteAccountScreen";
import { DevicesScreen } from "../features/account/DevicesScreen";
import { PlanScreen } from "../features/account/PlanScreen";
import { RecoveryKeyScreen } from "../features/account/RecoveryKeyScreen";
import { AddContactScreen } from "../features/chat/AddContactScreen";
import { ChatsScreen } from "../features/chat/ChatsScreen";
import { ConversationScreen } from "../features/chat/ConversationScreen";
import { ProfileScreen } from "../features/chat/ProfileScreen";
import { SendToChatScreen } from "../features/chat/SendToChatScreen";
import { DocumentScreen } from "../features/documents/DocumentScreen";
import { DocumentsScreen } from "../features/documents/DocumentsScreen";
import { FolderScreen } from "../features/documents/FolderScreen";
import { SecurityAlbumScreen } from "../features/documents/SecurityAlbumScreen";
import { CollageScreen } from "../features/editor/CollageScreen";
import { EditorScreen } from "../features/editor/EditorScreen";
import { TrimScreen } from "../features/editor/TrimScreen";
import { ImportProgressScreen } from "../features/import/ImportProgressScreen";
import { ImportScreen } from "../features/import/ImportScreen";
import { OriginalsScreen } from "../features/import/OriginalsScreen";
import { ChoosePinScreen } from "../features/lock/security/ChoosePinScreen";
import { IntruderLogScreen } from "../features/lock/security/IntruderLogScreen";
import { SecurityScreen } from "../features/lock/security/SecurityScreen";
import { ScanScreen } from "../features/scan/ScanScreen";
import { SelfCheckScreen } from "../features/settings/SelfCheckScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { ShareInScreen } from "../features/share-in/ShareInScreen";
import { SharedAlbumScreen } from "../features/sharing/SharedAlbumScreen";
import { SharedAlbumsScreen } from "../features/sharing/SharedAlbumsScreen";
import { AlbumScreen } from "../features/vault/AlbumScreen";
import { TrashScreen } from "../features/vault/TrashScreen";
import { VaultScreen } from "../features/vault/VaultScreen";
import { SharedViewerScreen } from "../features/viewer/SharedViewerScreen";
import { ViewerScreen } from "../features/viewer/ViewerScreen";
import { LeaveDemoScreen } from "../features/welcome/LeaveDemoScreen";
import { SignInAgainScreen } from "../features/welcome/SignInAgainScreen";
import type { Routes, ScreenProps, TabRoutes } from "../navigation/routes";

export type StackRoute = Exclude<keyof Routes, "Tabs">;

interface StackScreen<Name extends StackRoute> {
  /** A function, so that Metro's inline requires run the screen's code only when it is shown. */
  load: () => ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
}

export const stackScreens: { [Name in StackRoute]: StackScreen<Name> } = {
  Account: { load: () => AccountScreen },
  ChangePassword: { load: () => ChangePasswordScreen },
  DeleteAccount: { load: () => DeleteAccountScreen },
  Devices: { load: () => DevicesScreen },
  Plan: { load: () => PlanScreen },
  RecoveryKey: { load: () => RecoveryKeyScreen },
  Album: { load: () => AlbumScreen },
  // The back swipe would take the viewer's own swipes.
  Viewer: { load: () => ViewerScreen, options: { animation: "fade", gestureEnabled: false } },
  Folder: { load: () => FolderScreen },
  Document: { load: () => DocumentScreen },
  AddContact: { load: () => AddContactScreen },
  Conversation: { load: () => ConversationScreen },
  Profile: { load: () => ProfileScreen },
  SendToChat: { load: () => SendToChatScreen },
  SecurityAlbum: { load: () => SecurityAlbumScreen },
  ShareIn: { load: () => ShareInScreen },
  // There the back swipe would take a drag, and skip the question about unsaved work.
  Editor: { load: () => EditorScreen, options: { gestureEnabled: false } },
  Trim: { load: () => TrimScreen, options: { gestureEnabled: false } },
  Collage: { load: () => CollageScreen, options: { gestureEnabled: false } },
  Scan: { load: () => ScanScreen, options: { gestureEnabled: false } },
  Import: { load: () => ImportScreen },
  ImportProgress: { load: () => ImportProgressScreen },
  Originals: { load: () => OriginalsScreen },
  SharedAlbums: { load: () => SharedAlbumsScreen },
  SharedAlbum: { load: () => SharedAlbumScreen },
  SharedViewer: {
    load: () => SharedViewerScreen,
    options: { animation: "fade", gestureEnabled: false },
  },
  Trash: { load: () => TrashScreen },
  Security: { load: () => SecurityScreen },
  ChoosePin: { load: () => ChoosePinScreen },
  IntruderLog: { load: () => IntruderLogScreen },
  SelfCheck: { load: () => SelfCheckScreen },
  LeaveDemo: { load: () => LeaveDemoScreen },
  SignInAgain: { load: () => SignInAgainScreen },
};

export const tabScreens: Record<keyof TabRoutes, () => ComponentType> = {
  Vault: () => VaultScreen,
  Documents: () => DocumentsScreen,
  Chats: () => ChatsScreen,
  Settings: () => SettingsScreen,
};
