import type { ReactNode } from 'react';

import { t } from '../i18n/i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  cancelTitle = t('common.cancel'),
  isDestructive,
  isLoading,
  onConfirm,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="paragraph" tone="neutral">
        {message}
      </Text>
      <Column gap="sm">
        <Button
          title={confirmTitle}
          variant={isDestructive ? 'danger' : 'filled'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button title={cancelTitle} variant="outlined" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
