import type { ComponentProps, ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { describeImportError } from './model/ImportError';
import { useImport, type ImportState } from './model/useImport';
import { useTemporaryFileCleanup } from './model/useTemporaryFileCleanup';
import { ImportContent } from './ui/ImportContent';

function getAnnouncement(state: ImportState): string | undefined {
  switch (state.step) {
    case 'start':
      return undefined;
    case 'preview':
      return state.preview.fileName;
    case 'failed':
      return describeImportError(state.error).title;
    case 'done':
      return t('myData.import.done.title');
  }
}

export function ImportScreen(): ReactNode {
  const { state, isPending, chooseFile, importFile } = useImport();
  useTemporaryFileCleanup();
  useAnnouncement(getAnnouncement(state));

  function getActions(): ComponentProps<typeof ActionBar> {
    if (state.step === 'done') {
      return { primary: { title: t('common.done'), onPress: navigateBack } };
    }
    if (state.step === 'preview' && state.preview.summary.importedCounts.length > 0) {
      const { file, isOtherAccount } = state.preview;
      const title = t(isOtherAccount ? 'myData.import.confirmAnyway' : 'myData.import.confirm');
      return {
        primary: { title, isLoading: isPending, onPress: () => importFile(file) },
        secondary: { title: t('common.cancel'), isDisabled: isPending, onPress: navigateBack },
      };
    }
    const title = t(state.step === 'start' ? 'myData.import.choose' : 'myData.import.chooseAgain');
    return { primary: { title, icon: 'folder-open', isLoading: isPending, onPress: chooseFile } };
  }

  return (
    <Screen
      header={<Header title={t('myData.import.title')} />}
      footer={<ActionBar {...getActions()} />}
      hidesOfflineBanner
    >
      <ScrollContent>
        <ImportContent state={state} />
      </ScrollContent>
    </Screen>
  );
}
