import { Linking } from 'react-native';

import { showErrorToast } from '@/components/query';
import { useServices } from '@/services';

/** The server's pages by path. */
export const LEGAL_PAGE_TITLES = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  contact: 'Contact us',
  'delete-account': 'Delete my account',
} as const;

export type LegalPage = keyof typeof LEGAL_PAGE_TITLES;

/** Returns a function that opens one of the pages in the browser. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { apiUrl } = useServices();
  return (page) => {
    Linking.openURL(`${apiUrl}/${page}`).catch(showErrorToast);
  };
}
