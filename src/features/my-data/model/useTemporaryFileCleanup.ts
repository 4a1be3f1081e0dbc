import { useEffect } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';

/** Deletes shared and picked files on mount, in case the app was killed, and on unmount. */
export function useTemporaryFileCleanup(): void {
  const { files } = useAdapters();
  useEffect(() => {
    function deleteFiles(): void {
      files.deleteTemporaryFiles().catch((error: unknown) => {
        console.warn('Deleting the temporary files failed.', error);
      });
    }
    deleteFiles();
    return deleteFiles;
  }, [files]);
}
