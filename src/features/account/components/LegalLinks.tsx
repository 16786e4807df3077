import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/theme';

import { LEGAL_PAGE_TITLES, useOpenLegalPage, type LegalPage } from '../legalPages';

export function LegalLinks({ pages }: { pages: readonly LegalPage[] }): ReactElement {
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.links}>
      {pages.map((page) => (
        <Button
          key={page}
          label={LEGAL_PAGE_TITLES[page]}
          variant="text"
          size="small"
          onPress={() => {
            openLegalPage(page);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
