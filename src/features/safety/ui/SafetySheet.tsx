import { useState, type ReactNode } from 'react';

import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';

import { getSubjectReference } from '../model/reportSubject';
import { useIsBlocked } from '../model/useBlocks';
import { BlockSheet } from './BlockSheet';
import { ReportSheet, type ReportSheetProps } from './ReportSheet';
import { UnblockSheet } from './UnblockSheet';

type Props = ReportSheetProps & {
  subtitle?: string;
  /** Further rows, drawn first. */
  children?: ReactNode;
};

/** The menu that leads to reporting `subject`, and to blocking or unblocking `person`. */
export function SafetySheet({ person, subject, subtitle, onClose, children }: Props): ReactNode {
  const [step, setStep] = useState<'menu' | 'report' | 'block' | 'unblock'>('menu');
  const blockStep = useIsBlocked(person) ? 'unblock' : 'block';
  if (step === 'report') return <ReportSheet person={person} subject={subject} onClose={onClose} />;
  if (step === 'block') return <BlockSheet person={person} onClose={onClose} />;
  if (step === 'unblock') return <UnblockSheet person={person} onClose={onClose} />;

  const name = person.displayName;
  const { subjectType } = getSubjectReference(person, subject);
  return (
    <Sheet
      title={name}
      subtitle={subtitle}
      accessory={<PetAvatar species={person.species} size={48} />}
      onClose={onClose}
    >
      <RowGroup>
        {children}
        <ListRow
          title={t(`safety.report.title.${subjectType}`, { name })}
          caption={t('safety.report.caption')}
          leading={<IconTile icon="flag" tone="warning" />}
          onPress={() => setStep('report')}
        />
        <ListRow
          title={t(`safety.${blockStep}.action`, { name })}
          caption={t(`safety.${blockStep}.caption`)}
          leading={<IconTile icon="ban" tone={blockStep === 'block' ? 'danger' : 'neutral'} />}
          isDestructive={blockStep === 'block'}
          onPress={() => setStep(blockStep)}
        />
      </RowGroup>
    </Sheet>
  );
}
