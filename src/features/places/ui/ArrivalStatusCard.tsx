import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import type { Tone } from '@/shared/theme/tones';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { ARRIVAL_RADIUS_METERS } from '../model/checkArrival';
import { formatDistance } from '../model/distance';
import type { ArrivalStatus } from '../model/useArrivalCheck';

type Props = { status: ArrivalStatus; placeName: string; isManualAllowed: boolean };

type Content = { icon: IconName; tone: Tone; title: string; message: string };

function getContent({ status, placeName, isManualAllowed }: Props): Content {
  const values = { placeName, radiusMeters: ARRIVAL_RADIUS_METERS };
  switch (status.outcome) {
    case 'ready':
    case 'arrived':
      return {
        icon: 'location',
        tone: 'teal',
        title: t('places.arrival.readyTitle', values),
        message: t('places.arrival.readyMessage', values),
      };
    case 'noPin':
      return {
        icon: 'map',
        tone: 'teal',
        title: t('places.arrival.noPinTitle', values),
        message: t('places.arrival.noPinMessage'),
      };
    case 'tooFar':
      return {
        icon: 'walk',
        tone: 'warning',
        title: t('places.arrival.tooFarTitle', { distance: formatDistance(status.distanceMeters) }),
        message: t('places.arrival.tooFarMessage', values),
      };
    case 'inaccurate':
      return {
        icon: 'radio',
        tone: 'warning',
        title: t('places.arrival.inaccurateTitle'),
        message: t('places.arrival.inaccurateMessage'),
      };
    case 'noFix':
      return {
        icon: 'cloudy',
        tone: 'warning',
        title: t('places.arrival.noFixTitle'),
        message: t('places.noFix'),
      };
    case 'denied':
      return {
        icon: 'navigate-outline',
        tone: 'warning',
        title: t('places.arrival.deniedTitle'),
        message: t(`places.arrival.${isManualAllowed ? 'deniedManualMessage' : 'deniedMessage'}`),
      };
  }
}

export function ArrivalStatusCard(props: Props): ReactNode {
  const { tones } = useTheme();
  const { icon, tone, title, message } = getContent(props);

  useAnnouncement(tone === 'warning' ? `${title}. ${message}` : undefined);

  return (
    <Card tone={tone} accessible>
      <Row gap="md">
        <Icon name={icon} size={28} color={tones[tone].text} />
        <Column fill>
          <Text variant="label">{title}</Text>
          <Text tone={tone}>{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
