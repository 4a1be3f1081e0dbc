import type { Files } from '@/shared/adapters/Files';

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export const files: Files = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        if (!file) return resolve(null);
        // A phone keeps the byte-order mark in the text, whereas `file.text()` removes it.
        const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
        const readText = async (): Promise<string> => decoder.decode(await file.arrayBuffer());
        resolve({ name: file.name, sizeBytes: file.size, readText });
      };
      input.click();
    }),
  // A browser makes no temporary file.
  deleteTemporaryFiles: async () => {},
};
