import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import type { Schemas } from '@/shared/api/types';
import { artColors } from '@/shared/art/artColors';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { getPostcardMessage } from '../model/getPostcardMessage';
import { PostageStamp } from './PostageStamp';
import { PostcardPicture } from './PostcardPicture';

type Props = { postcard: Schemas['Postcard']; isCompact?: boolean };

/** Paper and ink have the same colours in both themes. */
export function PostcardView({ postcard, isCompact }: Props): ReactNode {
  const { petName, species, ownerName } = usePetIdentity();
  const hasStamp = !useIsTextLarge() && !isCompact;
  return (
    <View accessible style={styles.paper}>
      <PostcardPicture postcard={postcard} height={isCompact ? 164 : 212} />
      <Column gap="sm" style={styles.writing}>
        <Row>
          <Column fill>
            <Text variant="captionStrong" style={styles.greeting}>
              {t('postcards.greeting')}
            </Text>
            <Text variant={isCompact ? 'heading' : 'title'} style={styles.ink}>
              {t(`postcards.destinations.${postcard.destination}.name`)}
            </Text>
          </Column>
          {hasStamp && <PostageStamp species={species} />}
        </Row>
        <Text variant={isCompact ? 'body' : 'paragraph'} style={styles.ink}>
          {getPostcardMessage(postcard, ownerName)}
        </Text>
        <Row wrap style={styles.footer}>
          <Text variant="bodyStrong" style={[styles.ink, styles.signature]}>
            {t('postcards.signature', { pet: petName })}
          </Text>
          <Text variant="caption" style={styles.ink}>
            {format(postcard.arrivedAt, 'd MMM yyyy')}
          </Text>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: space.sm,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: artColors.sand,
    backgroundColor: artColors.paper,
  },
  writing: { padding: space.sm },
  ink: { color: artColors.ink },
  greeting: { color: artColors.brandDark, textTransform: 'uppercase', letterSpacing: 1 },
  footer: {
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: artColors.sand,
  },
  signature: { flexGrow: 1, flexShrink: 1 },
});
