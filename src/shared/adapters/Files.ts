export type PickedFile = { name: string; sizeBytes: number; readText: () => Promise<string> };

export type Files = {
  /** Writes a temporary file and hands it to the share sheet. */
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Opens the document picker and makes a temporary copy. Resolves to null on a cancellation. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes every file that `shareJsonFile`, `pickFile` and `shareViewImage` created. */
  deleteTemporaryFiles: () => Promise<void>;
};
