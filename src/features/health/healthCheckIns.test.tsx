import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { saveQueryCache } from '@/shared/api/persistQueryCache';
import { apiMock } from '@test/apiMock';
import { buildDay, buildHome, buildPactRound, TODAY } from '@test/builders';
import { buildInterval, createFakeHealth } from '@test/fakeHealth';
import { buildMiss } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';
import {
  buildHabitPact,
  pressControl,
  renderCheckInSheet,
  waitForSentCheckIn,
} from '@test/renderPactType';

import { READ_TIMEOUT_MS } from './model/useHealthQuery';

const WORKOUT_HABIT = { type: 'workout', weeklyTarget: 3, targetMinutes: 30 };
const ACCEPT_LABEL = 'Check in with this result from Apple Health';
const FILL_IN_LABEL = /^Fill in from Apple Health/;
const workouts = [buildInterval('07:00', '07:40'), buildInterval('07:05', '07:42')];

function buildHealthPact(habit, round = {}) {
  return buildHabitPact(habit, { round: buildPactRound({ hasHealthCheckIns: true, ...round }) });
}

function renderWorkoutSheet(health) {
  return renderCheckInSheet(buildHealthPact(WORKOUT_HABIT), { health });
}

function renderStepSheet(count) {
  const steps = [{ ...buildInterval('08:00', '10:00'), count, sourceId: 'phone' }];
  const pact = buildHealthPact({ type: 'custom', targetSteps: 8000 });
  return renderCheckInSheet(pact, { health: createFakeHealth({ steps }) });
}

describe('workouts', () => {
  test('sends the minutes of two overlapping recordings once', async () => {
    await renderWorkoutSheet(createFakeHealth({ workouts }));
    await pressControl(ACCEPT_LABEL);
    expect(await waitForSentCheckIn()).toMatchObject({ source: 'health', minutes: 42 });
  });

  test('shows how far short a workout is', async () => {
    await renderWorkoutSheet(createFakeHealth({ workouts: [buildInterval('07:00', '07:18')] }));
    expect(await screen.findByText('12 more to reach 30 min')).toBeOnTheScreen();
    expect(screen.queryByLabelText(ACCEPT_LABEL)).toBeNull();
  });

  test('keeps the finding out of the saved cache', async () => {
    await renderWorkoutSheet(createFakeHealth({ workouts }));
    await screen.findByText('42 min of workouts');
    void saveQueryCache('user-1');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(await AsyncStorage.getItem('pawpact.user-1.query-cache')).not.toContain('42 min');
  });
});

describe('steps', () => {
  test('sends no step count', async () => {
    await renderStepSheet(9120);
    await pressControl(ACCEPT_LABEL);
    const fieldNames = Object.keys(await waitForSentCheckIn()).sort();
    expect(fieldNames).toEqual(['checkedInAt', 'date', 'id', 'roundId', 'seal', 'source']);
  });

  test('shows how many are left', async () => {
    await renderStepSheet(6500);
    expect(await screen.findByText('1,500 more to reach 8,000')).toBeOnTheScreen();
  });
});

describe('a wake-up pact after its deadline', () => {
  const window = { opensAt: `${TODAY}T04:00:00.000Z`, closesAt: `${TODAY}T07:15:00.000Z` };
  const days = [buildDay({ ...window, status: 'missed' })];
  const pact = buildHealthPact({ type: 'wake', time: '07:00' }, { days });

  function renderLateSheet(...sleep) {
    return renderCheckInSheet(pact, { health: createFakeHealth({ sleep }) });
  }

  async function renderHomeWithMiss(wakeTime) {
    apiMock.onGet('/home').reply(200, buildHome({ pacts: [pact], hasUnseenMiss: true }));
    apiMock.onGet('/me/misses').reply(200, { misses: [buildMiss({ date: TODAY })] });
    const health = createFakeHealth({ sleep: [buildInterval('00:00', wakeTime)] });
    const app = await renderApp('/', { adapters: { health } });
    for (let tick = 0; tick < 5; tick++) await act(() => jest.advanceTimersByTimeAsync(200));
    return app;
  }

  test('sends the end of the night, not of a later nap', async () => {
    await renderLateSheet(buildInterval('00:00', '06:48'), buildInterval('10:00', '11:00'));
    await pressControl(ACCEPT_LABEL);
    expect(await waitForSentCheckIn()).toMatchObject({ checkedInAt: `${TODAY}T06:48:00.000Z` });
  });

  test.each([
    ['03:30', /before the check-in opened at 4:00/],
    ['07:16', /after 7:15/],
  ])('refuses sleep that ended at %s', async (wakeTime, expected) => {
    await renderLateSheet(buildInterval('00:00', wakeTime));
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('offers no manual check-in', async () => {
    await renderLateSheet(buildInterval('00:00', '06:48'));
    await screen.findByLabelText(ACCEPT_LABEL);
    expect(screen.queryByLabelText('Check in')).toBeNull();
  });

  test.each([
    ['06:48', '/'],
    ['08:00', '/missed-day'],
  ])('with sleep until %s the app opens on %s', async (wakeTime, expected) => {
    expect((await renderHomeWithMiss(wakeTime)).getPathname()).toBe(expected);
  });
});

describe('access', () => {
  test('reads after the prompt grants it', async () => {
    await renderWorkoutSheet(createFakeHealth({ workouts }, 'undetermined'));
    await pressControl(FILL_IN_LABEL);
    expect(await screen.findByText('42 min of workouts')).toBeOnTheScreen();
  });

  test.each([
    ['denied', /Access to Apple Health is off/],
    ['unavailable', /isn’t available on this phone/],
    ['undisclosed', /Check Pawpact’s access/],
  ])('explains %s and keeps the manual check-in', async (permission, expected) => {
    await renderWorkoutSheet(createFakeHealth({}, permission));
    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText('Check in')).toBeEnabled();
  });

  test.each(['getPermission', 'readWorkouts'] as const)(
    'offers the manual check-in when %s times out',
    async (methodName) => {
      const health = { ...createFakeHealth(), [methodName]: () => new Promise(() => {}) };
      await renderWorkoutSheet(health);
      await screen.findByLabelText('Check in');
      await act(() => jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS));
      expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
      expect(screen.getByLabelText('Check in')).toBeEnabled();
    },
  );

  test('retries a failed read', async () => {
    const health = createFakeHealth({ workouts });
    jest.spyOn(health, 'readWorkouts').mockRejectedValueOnce(new Error('The store is locked.'));
    await renderWorkoutSheet(health);
    await pressControl('Try again');
    expect(await screen.findByText('42 min of workouts')).toBeOnTheScreen();
  });
});

describe('a round without health check-ins', () => {
  test('leads a free owner to the Paywall', async () => {
    const { getPathname } = await renderCheckInSheet(buildHabitPact(WORKOUT_HABIT));
    await pressControl(FILL_IN_LABEL);
    expect(getPathname()).toBe('/paywall');
  });

  test('shows a member no lock', async () => {
    await renderCheckInSheet(buildHabitPact(WORKOUT_HABIT, { isOwner: false }));
    await screen.findByLabelText('Check in');
    expect(screen.queryByLabelText(FILL_IN_LABEL)).toBeNull();
  });
});
