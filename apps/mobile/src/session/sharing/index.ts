export { InvitationBanner } from "./InvitationBanner";
export { MirrorBanner } from "./MirrorBanner";
export { showShareSheet, stopSharing } from "./ShareSheet";
export { rowOf, useSharedAlbum, useShares, useSharing } from "./use-sharing";
export { SharedBanner } from "./SharedBanner";
