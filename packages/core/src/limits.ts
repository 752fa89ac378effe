const MB = 1000 ** 2;

export const limits = {
  fileBytes: 20_000 * MB,
  importItems: 10_000,
  albumDepth: 8,
  albumNameLength: 60,
  messageLength: 20_000,
  attachmentBytes: 100 * MB,
  allAttachmentsBytes: 5000 * MB,
  reportNoteLength: 500,
  voiceMs: 15 * 60_000,
  jsonBytes: MB,
  editPixels: 52_000_000,
  editBytes: 400 * MB,
  collagePhotos: 9,
  pdfPages: 150,
  previewPixels: 250_000_000,
  sharedAlbums: 200,
  sharedAlbumGuests: 50,
  sharedAlbumItems: 10_000,
  trashDays: 30,
} as const;
