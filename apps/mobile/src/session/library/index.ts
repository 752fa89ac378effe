export { albumName, isShown } from "./album-names";
export { ItemActionBar } from "./ItemActionBar";
export { ItemGrid } from "./ItemGrid";
export { applicable, showMenu, type MenuEntry } from "./menu";
export { askNewAlbum, pickAlbum } from "./pick-album";
export { pickItems } from "./pick-items";
export { saveOriginals } from "./save-originals";
export { syncIcons } from "./sync-marks";
export { Thumbnail, useStealth } from "./Thumbnail";
export { useAlbums, useItemList, useLibrary } from "./use-library";
export { usePreview } from "./use-preview";
export { SyncBanner, troubleOf } from "./SyncBanner";
export { deleteAlbum, moveAlbum, renameAlbum } from "./album-edits";
export { loadClip, loadPhoto, useMedia } from "./use-media";
export { useSelection } from "./use-selection";
export { protectedPlaces } from "./document-actions";
export { shareFiles } from "./share-items";
export { ItemSourceScope, useItemSource } from "./item-source";
<<<<<<< HEAD
export { openItem } from "./open-item";
=======
export { Clip } from "./Clip";
>>>>>>> dfda8e6 (Reach the camera, scanner and editors from the vault and the documents)
