import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n/i18n';
import { navigateBack } from '../navigation/navigateBack';
import { GUTTER, HEADER_HEIGHT, space } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = {
  /** A string, or an element such as the wordmark. */
  title?: ReactNode;
  navigation?: 'back' | 'close' | 'none';
  onNavigate?: () => void;
  /** The actions on the right. */
  children?: ReactNode;
};

export function Header({
  title,
  navigation = 'back',
  onNavigate = navigateBack,
  children,
}: Props): ReactNode {
  return (
    <Row gap="xs" style={[styles.header, navigation === 'none' && styles.withoutNavigation]}>
      {navigation !== 'none' && (
        <IconButton
          icon={navigation === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${navigation}`)}
          onPress={onNavigate}
        />
      )}
      <Column fill>
        {typeof title === 'string' ? (
          <Text
            variant="title"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingLeft: space.xs, paddingRight: 6 },
  withoutNavigation: { paddingLeft: GUTTER },
  title: { fontSize: 20 },
});
