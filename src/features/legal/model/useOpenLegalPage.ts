import { Linking } from 'react-native';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { showErrorToast } from '@/shared/ui/toast';

export type LegalPage = 'terms' | 'privacy' | 'contact';

/** Returns the function that opens one of the server's legal pages in the browser. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { apiUrl } = useAdapters();
  return (page) => void Linking.openURL(`${apiUrl}/${page}`).catch(showErrorToast);
}
