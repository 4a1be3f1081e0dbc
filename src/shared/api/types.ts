import type { components } from './schema.gen';

/** The API's request, response and socket payload types, by their OpenAPI names. */
export type Schemas = components['schemas'];

export type Cheer = Schemas['Cheer'];
export type CheckIn = Schemas['CheckIn'];
export type Day = Schemas['Day'];
export type FeedItem = Schemas['FeedItem'];
export type Habit = Schemas['Habit'];
export type Home = Schemas['Home'];
export type Pact = Schemas['Pact'];
export type PactDetail = Schemas['PactDetail'];
export type Person = Schemas['Person'];
export type Round = Schemas['Round'];
export type Terms = Schemas['Terms'];
export type UndoneCheckIn = Schemas['UndoneCheckIn'];
export type User = Schemas['User'];

/** The fields that a check-in has both in the feed and on a day. */
export type CheckInSummary = Omit<Schemas['DayCheckIn'], 'wasChallenged'>;
