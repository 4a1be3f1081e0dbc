import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { useOpenLegalPage, type LegalPage } from '../model/useOpenLegalPage';

/** Extends a caption's line to the minimum touch size. */
const LINK_PADDING = 14;

function LegalLink({ page }: { page: Exclude<LegalPage, 'contact'> }): ReactNode {
  const openLegalPage = useOpenLegalPage();
  const title = t(`signIn.legal.${page}`);
  return (
    <Touchable role="link" label={title} onPress={() => openLegalPage(page)} style={styles.link}>
      <Text variant="caption" tone="neutral" style={styles.linkText}>
        {title}
      </Text>
    </Touchable>
  );
}

export function ConsentNotice(): ReactNode {
  return (
    <Row wrap gap="xs" style={styles.notice}>
      <Text variant="caption" tone="neutral" align="center">
        {t('signIn.legal.consent')}
      </Text>
      <Row wrap gap="xs" style={styles.links}>
        <LegalLink page="terms" />
        <Text variant="caption" tone="neutral">
          {t('signIn.legal.conjunction')}
        </Text>
        <LegalLink page="privacy" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', paddingVertical: LINK_PADDING },
  links: { justifyContent: 'center', flexShrink: 1 },
  link: {
    paddingVertical: LINK_PADDING,
    marginVertical: -LINK_PADDING,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
  },
  linkText: { textDecorationLine: 'underline' },
});
