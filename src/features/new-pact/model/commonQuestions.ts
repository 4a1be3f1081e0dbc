import type { SetupQuestion } from '@/features/pact-types/setup/PactSetup';
import { getStakesFact } from '@/features/pacts/model/describeTerms';
import type { User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

import { HolidaysInput } from '../ui/inputs/HolidaysInput';
import { MemberLimitInput } from '../ui/inputs/MemberLimitInput';
import { RoundLengthInput } from '../ui/inputs/RoundLengthInput';
import { StakesInput } from '../ui/inputs/StakesInput';

/** Asked for every type, after its own questions, when the user goes step by step. */
export const COMMON_QUESTIONS: readonly SetupQuestion[] = [
  {
    id: 'holidays',
    prompts: [t('newPact.holidays.prompt')],
    describeAnswer: ({ holidayRegion, holidayRegionName }) =>
      holidayRegion === null
        ? t('newPact.holidays.normal')
        : t('newPact.holidays.offAnswer', { region: holidayRegionName }),
    Input: HolidaysInput,
  },
  {
    id: 'roundLength',
    prompts: [t('newPact.round.prompt')],
    describeAnswer: ({ roundDays }) => t('pacts.facts.roundDays', { count: roundDays }),
    Input: RoundLengthInput,
  },
  {
    id: 'memberLimit',
    prompts: [t('newPact.members.prompt')],
    describeAnswer: ({ maxMembers }) => t('newPact.members.answer', { maxMembers }),
    Input: MemberLimitInput,
  },
];

export const STAKES_QUESTION_ID = 'stakes';

export function createStakesQuestion(plan: User['plan']): SetupQuestion {
  const limitPrompts = plan.canCreateMoneyPact ? [] : [t('newPact.stakes.limit')];
  return {
    id: STAKES_QUESTION_ID,
    prompts: [t('newPact.stakes.prompt'), ...limitPrompts],
    describeAnswer: (draft) =>
      draft.stakes ? getStakesFact(draft).value : t('newPact.stakes.none.title'),
    Input: StakesInput,
  };
}
