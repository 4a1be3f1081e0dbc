import type { ReactNode } from 'react';

import { EffectList } from '@/shared/ui/EffectList';
import { t } from '@/shared/i18n/i18n';
import { Section } from '@/shared/ui/Section';

export function DeletionEffects(): ReactNode {
  return (
    <>
      <Section title={t('account.removed.title')}>
        <EffectList
          tone="danger"
          effects={[
            { icon: 'paw', text: t('account.removed.profile') },
            { icon: 'chatbubbles', text: t('account.removed.content') },
            { icon: 'phone-portrait', text: t('account.removed.device') },
          ]}
        />
      </Section>
      <Section title={t('account.retained.title')}>
        <EffectList
          tone="success"
          effects={[
            { icon: 'people', text: t('account.retained.pacts') },
            { icon: 'podium', text: t('account.retained.recaps') },
          ]}
        />
      </Section>
    </>
  );
}
