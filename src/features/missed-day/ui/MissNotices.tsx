import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Miss } from '@/features/misses/api/missesApi';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Notice } from '@/shared/ui/Notice';
import { Column } from '@/shared/ui/Stack';

import { describeMissGroup, groupMisses, type MissGroup } from '../model/missGroups';
import { MissReasonSheet } from './MissReasonSheet';

type Props = { misses: readonly Miss[] };

export function MissNotices({ misses }: Props): ReactNode {
  const [explainedGroup, setExplainedGroup] = useState<MissGroup | null>(null);
  return (
    <Column gap="sm" style={styles.notices}>
      {groupMisses(misses).map((group) => (
        <Notice
          key={group.key}
          icon="moon-outline"
          text={describeMissGroup(group)}
          action={{ title: t('missedDay.why'), onPress: () => setExplainedGroup(group) }}
        />
      ))}
      {explainedGroup && (
        <MissReasonSheet group={explainedGroup} onClose={() => setExplainedGroup(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { marginTop: space.md },
});
