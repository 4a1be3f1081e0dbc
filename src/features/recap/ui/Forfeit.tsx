import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getStakesFact } from '@/features/pacts/model/describeTerms';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { recap: Schemas['Recap'] };

/** The agreed forfeit, and whether it is due. */
export function Forfeit({ recap: { pact, outcome } }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <Row accessible gap="md" style={[styles.forfeit, { backgroundColor: colors.surface }]}>
      {!isTextLarge && (
        <Icon name="restaurant" color={outcome === 'treaters' ? tones.brand.graphic : undefined} />
      )}
      <Column style={styles.text}>
        <Text variant="bodyStrong">{getStakesFact(pact.terms).value}</Text>
        <Text variant="caption" tone="neutral">
          {t(`recap.forfeit.${outcome}`)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  forfeit: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  text: { flexShrink: 1 },
});
