import { PACT_TYPES } from '@/features/pact-types/pactTypes';
import { buildUser } from '@test/builders';

import { buildChat, type ChatState } from './buildChat';

const { plan } = buildUser();

/** Answers each question with its default, and returns the ids of the steps in order. */
function listStepIds(state: ChatState): string[] {
  const { answeredSteps, currentStep } = buildChat(state, plan);
  if (currentStep.kind === 'confirm') return answeredSteps.map(({ id }) => id);
  return listStepIds({ ...state, answers: { ...state.answers, [currentStep.id]: {} } });
}

describe.each(PACT_TYPES)('%s', (type) => {
  test.each(['suggested', 'stepByStep'] as const)('asks about money last when %s', (setupMode) => {
    expect(listStepIds({ type, setupMode, answers: {} }).at(-1)).toBe('stakes');
  });
});

test('a suggested wake-up pact takes four steps', () => {
  expect(buildChat({ type: 'wake', answers: {} }, plan).stepCount).toBe(4);
});

test('a punctuality pact starts with its three steps', () => {
  const stepIds = listStepIds({ type: 'ontime', setupMode: 'suggested', answers: {} });
  expect(stepIds.slice(1, 4)).toEqual(['ontime.schedule', 'ontime.placeName', 'ontime.placePin']);
});

test('the suggested setup ignores answers given step by step', () => {
  const answers = { memberLimit: { maxMembers: 9 }, stakes: { stakes: null } };
  const { currentStep } = buildChat({ type: 'wake', setupMode: 'suggested', answers }, plan);
  expect(currentStep).toMatchObject({ kind: 'confirm', draft: { maxMembers: 6 } });
});

test('a change of type keeps the stakes and drops the other type’s title', () => {
  const stakes = { text: 'Pizza night', amountNote: null };
  const answers = { 'custom.title': { title: 'Meditate' }, stakes: { stakes } };
  const { currentStep } = buildChat({ type: 'wake', setupMode: 'suggested', answers }, plan);
  expect(currentStep).toMatchObject({ kind: 'confirm', draft: { title: 'Early Birds', stakes } });
});
