import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

import type { SyncState } from "@photo-vault/vault";

import type { Glyph } from "../../kit";

export const syncIcons: Record<SyncState, Glyph> = {
  localOnly: CloudOff,
  uploading: CloudUpload,
  synced: CloudCheck,
  offloaded: CloudDownload,
  error: CloudAlert,
};
