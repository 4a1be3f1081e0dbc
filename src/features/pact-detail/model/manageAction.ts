import type { Pact, Person } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

export type ManageAction =
  | { kind: 'leave' | 'rotateCode' | 'end' | 'archive' }
  | { kind: 'remove' | 'transfer'; person: Person };

type ManageActionTexts = {
  title: string;
  message: string;
  confirmTitle: string;
  successMessage: string;
};

export function describeManageAction(action: ManageAction, pact: Pact): ManageActionTexts {
  const { kind } = action;
  const values = {
    title: pact.terms.title,
    name: 'person' in action ? action.person.displayName : '',
  };
  const paragraphs: string[] = [
    kind === 'transfer' && pact.state === 'ended'
      ? t('managePact.transfer.endedMessage', values)
      : t(`managePact.${kind}.message`, values),
  ];
  const changesRound = kind === 'leave' || kind === 'remove' || kind === 'end';
  if (changesRound && pact.round?.state === 'active') {
    const sentences: string[] = [t(`managePact.${kind}.midRound`)];
    if (pact.terms.stakes) sentences.push(t('managePact.forfeitApplies'));
    paragraphs.push(sentences.join(' '));
  }
  return {
    title: t(`managePact.${kind}.title`, values),
    message: paragraphs.join('\n\n'),
    confirmTitle: t(`managePact.${kind}.confirm`),
    successMessage: t(`managePact.${kind}.done`, values),
  };
}
