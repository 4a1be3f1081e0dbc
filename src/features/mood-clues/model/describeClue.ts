import { getMoodTagName, MOOD_TAG_ICONS } from '@/features/mood/model/moodTags';
import { getPactType } from '@/features/pact-types/pactTypes';
import { t } from '@/shared/i18n/i18n';
import { formatCount } from '@/shared/text/formatCount';
import type { IconName } from '@/shared/ui/Icon';

import type { Factor } from './factors';
import { getMoodDifference, type Clue } from './findClues';

type ClueDescription = {
  icon: IconName;
  sentence: string;
  presentLabel: string;
  absentLabel: string;
};

function formatSleep(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return minutes === 0
    ? t('common.hours', { hours })
    : t('common.hoursAndMinutes', { hours, minutes });
}

function describeFactor(factor: Factor): { icon: IconName; name: string } {
  switch (factor.kind) {
    case 'tag':
      return { icon: MOOD_TAG_ICONS[factor.tag], name: getMoodTagName(factor.tag) };
    case 'pact':
      return { icon: getPactType(factor.pact.habit.type).icon, name: factor.pact.title };
    case 'allPacts':
      return { icon: 'paw', name: '' };
    case 'sleepMinutes':
      return { icon: 'bed-outline', name: formatSleep(factor.threshold) };
    case 'stepCount':
      return { icon: 'footsteps-outline', name: formatCount(factor.threshold) };
  }
}

export function describeClue(clue: Clue): ClueDescription {
  const { kind } = clue.factor;
  const { icon, name } = describeFactor(clue.factor);
  const days = t(`moodClues.factors.${kind}.days`, { name });
  return {
    icon,
    sentence: t(getMoodDifference(clue) > 0 ? 'moodClues.higher' : 'moodClues.lower', { days }),
    presentLabel: t(`moodClues.factors.${kind}.present`, { name }),
    absentLabel: t(`moodClues.factors.${kind}.absent`, { name }),
  };
}
