import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenLegalPage } from '@/features/legal/model/useOpenLegalPage';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function RenewalTerms(): ReactNode {
  const openLegalPage = useOpenLegalPage();
  return (
    <Column>
      <Text variant="caption" tone="neutral" align="center">
        {t('paywall.renewalTerms')}
      </Text>
      <Row wrap style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            title={t(`me.about.${page}.title`)}
            variant="plain"
            size="medium"
            onPress={() => openLegalPage(page)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
