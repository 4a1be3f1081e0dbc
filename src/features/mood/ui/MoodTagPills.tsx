import type { ReactNode } from 'react';

import { Pill } from '@/shared/ui/Pill';

import { getMoodTagName, MOOD_TAG_ICONS, type MoodTag } from '../model/moodTags';

type Props = { tags: readonly MoodTag[] };

export function MoodTagPills({ tags }: Props): ReactNode {
  return tags.map((tag) => (
    <Pill key={tag} text={getMoodTagName(tag)} icon={MOOD_TAG_ICONS[tag]} />
  ));
}
