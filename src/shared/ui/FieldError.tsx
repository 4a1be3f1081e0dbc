import type { ReactNode } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string; align?: 'center' };

/** The error under an input. A screen reader speaks it when it appears. */
export function FieldError({ message, align }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <Text variant="caption" tone="danger" align={align}>
      {message}
    </Text>
  );
}
