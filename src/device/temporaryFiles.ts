import { Directory, File, Paths } from 'expo-file-system';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'transfers');
}

/** A path for a file that is exchanged with another app. Nothing exists at it yet. */
export function prepareTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}
