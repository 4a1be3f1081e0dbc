import type { ReactNode } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';
import { t } from '../i18n/i18n';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { showErrorToast } from './toast';

type Props = { icon: IconName; text: string };

/** Explains a denied permission and leads to the system settings. */
export function SettingsNotice({ icon, text }: Props): ReactNode {
  const { openAppSettings } = useAdapters();
  return (
    <Notice
      icon={icon}
      tone="warning"
      text={text}
      action={{
        title: t('common.settings'),
        onPress: () => void openAppSettings().catch(showErrorToast),
      }}
    />
  );
}
