/** The folder that holds `path`, and the path's last name. */
export async function locate(root: FileSystemDirectoryHandle, path: string, create = false) {
  const names = path.split("/");
  const name = names.pop() ?? "";
  let folder = root;
  for (const step of names) folder = await folder.getDirectoryHandle(step, { create });
  return { folder, name };
}

export async function fileAt(root: FileSystemDirectoryHandle, path: string, create = false) {
  const { folder, name } = await locate(root, path, create);
  return folder.getFileHandle(name, { create });
}

export async function privateFolder(): Promise<FileSystemDirectoryHandle> {
  const storage = await navigator.storage.getDirectory();
  return storage.getDirectoryHandle("files", { create: true });
}
