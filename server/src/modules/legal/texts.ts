import { LIMITS } from '../../domain/limits.js';

/** By heading, a paragraph or the items of a list. */
export type Sections = Record<string, string | string[]>;

export const TERMS: Sections = {
  'Your account':
    'You need to be at least 13 to use Pawpact. Keep your e-mail or Apple account safe, because it is how you sign in.',
  'Pacts and forfeits':
    'A pact is a friendly promise between its members. Pawpact records the forfeit you agreed on and who missed the most. It never takes, holds or sends that money, and it does not enforce a forfeit. You settle up among yourselves.',
  'Be kind':
    'What you post stays yours, and you let us show it to the people in your pacts. We have no tolerance for harassment, hate, sexual content or anything unlawful. You can report or block anyone in your pacts. We may remove such content and close the account behind it.',
  'Your health':
    'Pawpact is not medical advice. Choose goals that are safe for you, and talk to a professional before a big change in diet, exercise or a habit you depend on.',
  'Pawpact Pro':
    'Joining a pact is always free. Pro is billed by your app store and renews until you cancel it there. When Pro ends, running rounds finish, and your pet and history stay.',
  'The service':
    'We work to keep Pawpact running and its records right, but provide it as it is, without a warranty. You can delete your account in the app at any time.',
};

export const PRIVACY: Sections = {
  'What we keep': [
    'Your e-mail address or Apple sign-in identifier, your display name, your time zone and your pet.',
    'Your pacts and what you post in them: check-ins, photos, cheers, calls for help and their replies, nudges, challenges, requests for a day off with their reasons, votes, meal picks and the treats you mark as done.',
    'If you take a check-in back, we keep when you did it and what your pet earned from it, with the pact and the date.',
    'Your pet’s traits, gifts and postcards, and the replies you pick in its chat.',
    'Who invited you, and the plan and dates of your subscription, but never your payment details.',
    'Your inbox, your block list and your reports.',
  ],
  'What stays on your phone': [
    'Your weight, your location and the places you pin, your savings, your moods and your health data.',
    'A weigh-in sends only the percentage change.',
    'An arrival sends only that you arrived. To draw a street map, your phone asks the map’s providers for the area on screen.',
    'A check-in from health data sends only its result: when you woke up, how long you worked out, or that you reached your steps.',
    'We save a photo without its location or camera details.',
  ],
  'Who sees what': [
    'Members of a pact see your display name, your pet’s species, your time zone and what you post in that pact. They see the total of a vote, never how you voted.',
    'Anyone with its invite link sees its rules, its owner’s name and pet, and the number of members.',
    'Anyone with your personal link sees your display name and your pet’s species.',
    'The friend who invited you sees whether you have checked in yet.',
    'Other members never see your e-mail address.',
  ],
  'Blocking and reporting':
    'A block hides your check-ins, photos and messages from each other. You both still appear in the standings, and we do not tell them. A report is e-mailed to us with both names, the reported post and what you wrote. We do not tell them who sent it.',
  'Usage stats':
    'They are off unless you switch them on under Me. When on, the app tells our own server how often each screen was opened. We keep daily totals that are not linked to you.',
  'What we never do': 'We do not sell your data, show ads or track you across other apps.',
  'Who helps us':
    'Our hosting provider stores the data, and our e-mail provider delivers sign-in codes and reports. Your app store bills Pro. Street maps come from Mapbox, inside Apple’s or Google’s map view. To slow down abuse, we briefly keep a scrambled form of your network address.',
  'How long we keep it': `We keep your data while you have an account, and inbox items for ${LIMITS.inboxRetentionDays} days. A sign-in code lasts ${LIMITS.signInCodeMinutes} minutes, and a phone is signed out after at most six months without use.`,
  'Deleting your account':
    'You can delete your account under Me, once you have handed over or ended the pacts you own. That removes your profile, your pet and everything you posted. Your friends keep the pacts you shared, where your totals and votes stay without your name. Reports that were already e-mailed to us stay in our mailbox.',
  'Your choices': 'You can export your data under Me at any time, or ask us to show or correct it.',
};

export const CONTACT: Sections = {
  'Someone is being unkind':
    'In the app, open their name, check-in or cheer and choose Report. It comes straight to us. You can block them there too.',
  'In an emergency': 'Pawpact cannot send help. Call your local emergency number.',
};
