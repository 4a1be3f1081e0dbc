import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { isReferralCode } from '../model/inviteCode';
import { useInviteActions, type PactInvite } from '../model/useInviteActions';
import { InviteQrCode } from './InviteQrCode';

type Props = { invite: PactInvite };

/** The code, the link and the QR code of an invite, with their copy buttons. */
export function InviteCard({ invite }: Props): ReactNode {
  const { copyCode, copyLink } = useInviteActions(invite);
  const buttonProps = { variant: 'outlined', size: 'medium', style: styles.button } as const;
  return (
    <Card tone="brand">
      <Column gap="sm" style={styles.content}>
        <Text variant="captionStrong" tone="brand">
          {t('invite.codeCaption')}
        </Text>
        <Text
          variant="display"
          selectable
          testID="invite-code"
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-label={t('invite.codeLabel', { spelledCode: [...invite.code].join(' ') })}
          style={[styles.code, isReferralCode(invite.code) && styles.longCode]}
        >
          {invite.code}
        </Text>
        <InviteQrCode url={invite.url} size={148} />
        <Text
          variant="caption"
          tone="neutral"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.url}
        >
          {invite.url}
        </Text>
      </Column>
      <Row wrap>
        <Button
          title={t('invite.copyCode')}
          icon="copy-outline"
          onPress={copyCode}
          {...buttonProps}
        />
        <Button title={t('invite.copyLink')} icon="link" onPress={copyLink} {...buttonProps} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  // Letter spacing also follows the last character, and the padding centres the code again.
  code: { fontSize: 36, lineHeight: 42, letterSpacing: 6, paddingLeft: 6 },
  longCode: { fontSize: 30, letterSpacing: 3, paddingLeft: 3 },
  url: { maxWidth: '100%' },
  button: { flexGrow: 1 },
});
