export function writeAll(handle: FileSystemSyncAccessHandle, bytes: Uint8Array): void {
  // A full disk can show as a short write, or as a huge count that is really an error number.
  if (handle.write(bytes) !== bytes.length) {
    throw new DOMException("The write was cut short.", "QuotaExceededError");
  }
}
