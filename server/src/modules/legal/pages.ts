import escapeHtml from 'escape-html';
import { renderLayout } from '../../http/page-layout.js';
import type { Page } from '../../http/route.js';

/** Paragraphs by heading. */
type Sections = Record<string, string>;

const TERMS: Sections = {
  'Your account':
    'You need to be at least 13 to use Pawpact. Keep your e-mail or Apple account safe, because it is how you sign in.',
  'Pacts and forfeits':
    'A pact is a friendly promise between its members. Pawpact records the forfeit you agreed on and who missed the most. It never takes, holds or sends that money, and it does not enforce a forfeit. You settle up among yourselves.',
  'Be kind':
    'What you post stays yours, and you let us show it to the people in your pacts. We have no tolerance for harassment, hate, sexual content or anything unlawful. We may remove such content and close the account behind it.',
  'Your health':
    'Pawpact is not medical advice. Choose goals that are safe for you, and talk to a professional before a big change in diet, exercise or a habit you depend on.',
  'Pawpact Pro':
    'Joining a pact is always free. Pro is billed by your app store and renews until you cancel it there. When Pro ends, running rounds finish, and your pet and history stay.',
  'The service':
    'We work to keep Pawpact running and its records right, but provide it as it is, without a warranty. You can stop using it at any time.',
};

const PRIVACY: Sections = {
  'What we keep':
    'Your e-mail address or Apple sign-in identifier, your display name, your time zone and your pet, along with your pacts and what you post in them, such as check-ins and cheers.',
  'What stays on your phone':
    'Your weight, your location and the places you pin, your savings and your moods. A weigh-in sends only the percentage change. An arrival sends only that you arrived.',
  'Who sees what':
    'Members of a pact see your display name, your pet’s species, your time zone and what you post in that pact. Anyone with its invite link sees its rules, its owner’s name and the number of members. Other members never see your e-mail address.',
  'What we never do': 'We do not sell your data, show ads or track you across other apps.',
  'Who helps us':
    'Our hosting provider stores the data, and our e-mail provider delivers sign-in codes. To slow down abuse, we briefly keep a scrambled form of your network address.',
  'How long we keep it':
    'We keep your data while you have an account. A sign-in code lasts 10 minutes, and a phone is signed out after at most six months without use.',
  'Your choices': 'You can ask us to show, correct or delete your data.',
};

function renderDocument(
  title: string,
  introduction: string,
  sections: Sections,
  contact: string,
): Page {
  const body = Object.entries({ ...sections, Questions: `Write to ${contact}.` }).map(
    ([heading, text]) => `<h2>${heading}</h2><p>${escapeHtml(text)}</p>`,
  );
  const content = `<h1>${title}</h1><p>${introduction}</p>${body.join('\n')}`;
  return { status: 200, html: renderLayout(title, introduction, content) };
}

export function renderTermsPage(contact: string): Page {
  return renderDocument(
    'Terms of Use',
    'By using Pawpact, you agree to these terms.',
    TERMS,
    contact,
  );
}

export function renderPrivacyPage(contact: string): Page {
  return renderDocument(
    'Privacy Policy',
    'Pawpact keeps only what your pacts need.',
    PRIVACY,
    contact,
  );
}
