import type { Personality } from '@/shared/art/pet/types';
import type { Tone } from '@/shared/theme/tones';
import type { IconName } from '@/shared/ui/Icon';

export const TRAITS = ['energetic', 'gentle', 'curious', 'disciplined'] as const;

export const TRAIT_STYLES: Record<Personality, { icon: IconName; tone: Tone }> = {
  energetic: { icon: 'flash', tone: 'warning' },
  gentle: { icon: 'heart', tone: 'brand' },
  curious: { icon: 'compass', tone: 'violet' },
  disciplined: { icon: 'alarm', tone: 'teal' },
};
