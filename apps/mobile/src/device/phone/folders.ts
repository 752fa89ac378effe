import { Directory, File, Paths } from "expo-file-system";

/** Everything that the engine stores. `openPorts` keeps it out of system backups. */
export const dataFolder = new Directory(Paths.document, "vault");

/** One spelling for a location, which libraries give as a URL or a path, with /private or without. */
export function pathOf(uri: string): string {
  const path = uri.startsWith("file:") ? decodeURIComponent(uri.replace(/^file:\/*/, "/")) : uri;
  return path.replace(/^\/private\/var\//, "/var/").replace(/\/+$/, "");
}

export function isWithin(path: string, folder: string): boolean {
  return `${path}/`.startsWith(`${folder}/`) && !path.split("/").includes("..");
}

/** Deletes a file, or a folder with all in it. A missing one is no error. */
export function deleteEntry(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}
