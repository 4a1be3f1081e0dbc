import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Pill, type PillProps } from '@/shared/ui/Pill';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { DevicePermission } from '../model/devicePermissions';
import { useDevicePermission, type DisplayedStatus } from '../model/useDevicePermission';

const STATUS_PILLS: Record<DisplayedStatus, Omit<PillProps, 'text'>> = {
  granted: { tone: 'success', icon: 'checkmark' },
  denied: { tone: 'warning', icon: 'close' },
  undetermined: { tone: 'neutral' },
  undisclosed: { tone: 'info' },
  unavailable: { tone: 'neutral' },
  unknown: { tone: 'neutral' },
};

type Props = { permission: DevicePermission };

export function PermissionCard({ permission }: Props): ReactNode {
  const { status, changeAccess } = useDevicePermission(permission);
  if (!status) return <Skeleton height={180} />;

  const { name, icon, tone } = permission;
  const title = t(`permissions.${name}.title`);
  const statusText = t(`permissions.status.${status}`);
  const isOff = status === 'denied' || status === 'unavailable';
  const actionTitle = t(status === 'undetermined' ? 'permissions.allow' : 'permissions.settings');
  return (
    <Card>
      <AdaptiveRow
        accessible
        aria-label={`${title}: ${statusText}`}
        leading={<IconTile icon={icon} tone={tone} />}
      >
        <Row wrap style={styles.heading}>
          <Text variant="label">{title}</Text>
          <Pill text={statusText} {...STATUS_PILLS[status]} />
        </Row>
      </AdaptiveRow>
      <Text tone="neutral">{t(`permissions.${name}.${isOff ? 'denied' : 'purpose'}`)}</Text>
      {status === 'undisclosed' && <Text tone="neutral">{t('permissions.undisclosed')}</Text>}
      {status !== 'unavailable' && (
        <Button
          size="medium"
          variant={status === 'granted' ? 'outlined' : 'tinted'}
          title={actionTitle}
          label={`${actionTitle}: ${title}`}
          onPress={changeAccess}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
