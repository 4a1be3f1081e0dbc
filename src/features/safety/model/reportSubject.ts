import type { Person, Schemas } from '@/shared/api/types';

export type ReportSubject =
  | { kind: 'member' }
  | { kind: 'checkIn'; checkInId: string }
  | { kind: 'cheer'; cheerId: string }
  | { kind: 'helpReply'; helpReplyId: string };

export type SubjectReference = Pick<Schemas['ReportRequest'], 'subjectType' | 'subjectId'>;

export function getSubjectReference(person: Person, subject: ReportSubject): SubjectReference {
  switch (subject.kind) {
    case 'member':
      return { subjectType: 'member', subjectId: person.id };
    case 'checkIn':
      return { subjectType: 'check_in', subjectId: subject.checkInId };
    case 'cheer':
      return { subjectType: 'cheer', subjectId: subject.cheerId };
    case 'helpReply':
      return { subjectType: 'help_reply', subjectId: subject.helpReplyId };
  }
}
