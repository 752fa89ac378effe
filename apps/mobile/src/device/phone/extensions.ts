const EXTENSIONS: Record<string, string> = {
  "audio/mp4": "m4a",
  "audio/mpeg": "mp3",
  "audio/x-m4a": "m4a",
  "image/jpeg": "jpg",
  "image/x-adobe-dng": "dng",
  "video/3gpp": "3gp",
  "video/quicktime": "mov",
  "video/x-m4v": "m4v",
};

/** A name that tells nothing. iOS chooses its decoder by the extension. */
export function neutralName(mime: string): string {
  const [type = ""] = mime.split(";");
  return `media.${EXTENSIONS[type] ?? /\/(\w+)$/.exec(type)?.[1] ?? "bin"}`;
}
