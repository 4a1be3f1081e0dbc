import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/shared/adapters/AdaptersContext';

import type { StorageContext } from './DeviceDataKind';
import { readExportFile, type ExportFile } from './exportFile';
import { importDeviceData, previewImport, type ImportSummary } from './importDeviceData';
import { useStorageContext } from './useStorageContext';

export type ImportPreview = {
  fileName: string;
  file: ExportFile;
  isOtherAccount: boolean;
  summary: ImportSummary;
};

export type ImportState =
  | { step: 'start' }
  | { step: 'preview'; preview: ImportPreview }
  | { step: 'done'; summary: ImportSummary }
  | { step: 'failed'; error: Error };

type Importer = {
  state: ImportState;
  isPending: boolean;
  chooseFile: () => void;
  importFile: (file: ExportFile) => void;
};

// Without `gcTime`, the file's private values would stay in the mutation cache after the screen.
const MUTATION_OPTIONS = { gcTime: 0, meta: { showsOwnError: true } };

export function useImport(): Importer {
  const { files, haptics } = useAdapters();
  const context = useStorageContext();

  function requireContext(): StorageContext {
    if (!context) throw new Error('An import requires a signed-in user.');
    return context;
  }

  const previewMutation = useMutation({
    ...MUTATION_OPTIONS,
    async mutationFn(): Promise<ImportPreview | null> {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return null;
      const file = await readExportFile(pickedFile);
      return {
        fileName: pickedFile.name,
        file,
        isOtherAccount: file.accountId !== requireContext().userId,
        summary: await previewImport(requireContext(), file.deviceData),
      };
    },
  });
  const importMutation = useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: (file: ExportFile) => importDeviceData(requireContext(), file.deviceData),
    onSuccess: () => haptics.playEffect('success'),
  });

  function getState(): ImportState {
    const error = importMutation.error ?? previewMutation.error;
    if (error) return { step: 'failed', error };
    if (importMutation.data) return { step: 'done', summary: importMutation.data };
    if (previewMutation.data) return { step: 'preview', preview: previewMutation.data };
    return { step: 'start' };
  }

  return {
    state: getState(),
    isPending: previewMutation.isPending || importMutation.isPending,
    chooseFile() {
      importMutation.reset();
      previewMutation.mutate();
    },
    importFile: importMutation.mutate,
  };
}
