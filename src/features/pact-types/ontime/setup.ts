import { savePlacePin } from '@/features/places/model/placePins';
import { t } from '@/shared/i18n/i18n';

import { createTitleQuestion } from '../setup/createTitleQuestion';
import { EVERY_DAY, WEEKDAYS_ONLY } from '../setup/dayPresets';
import type { PactSetup } from '../setup/PactSetup';
import { ManualArrivalInput, PlaceNameInput, PlacePinInput } from './setupInputs';

export const ontimeSetup: PactSetup<'ontime'> = {
  suggestion: {
    title: t('newPact.ontime.title'),
    habit: { type: 'ontime', time: '09:00', placeName: '', allowManualArrival: false },
    days: WEEKDAYS_ONLY.days,
  },
  requiredQuestions: [
    {
      id: 'ontime.schedule',
      prompts: [t('newPact.ontime.schedulePrompt')],
      dayPresets: [EVERY_DAY, WEEKDAYS_ONLY],
      timeLabel: t('pactTypes.ontime.timeFact'),
    },
    {
      id: 'ontime.placeName',
      prompts: [t('newPact.ontime.placePrompt')],
      describeAnswer: ({ habit }) => habit.placeName,
      Input: PlaceNameInput,
    },
    {
      id: 'ontime.placePin',
      prompts: t('newPact.ontime.pinPrompts', { returnObjects: true }),
      describeAnswer: ({ placePin }) =>
        t(placePin ? 'newPact.ontime.pinned' : 'newPact.ontime.pinLater.title'),
      Input: PlacePinInput,
    },
  ],
  optionalQuestions: [
    createTitleQuestion('ontime', {
      getIdeas: () => t('newPact.ontime.titleIdeas', { returnObjects: true }),
    }),
    {
      id: 'ontime.manualArrival',
      prompts: [t('newPact.ontime.manualPrompt')],
      describeAnswer: ({ habit }) =>
        t(`newPact.ontime.${habit.allowManualArrival ? 'manualAllowed' : 'manualRefused'}.title`),
      Input: ManualArrivalInput,
    },
  ],
  saveDeviceData: async (pactId, { placePin }) => {
    if (placePin) await savePlacePin(pactId, placePin);
  },
};
