import type { Report } from '../modules/reports/schemas.js';
import type { Person } from '../modules/users/schemas.js';
import type { Mail } from './mailer.js';

export interface ReportDetails extends Omit<Report, 'person'> {
  reporter: Person | null;
  target: Person | null;
  subjectId: string | null;
  excerpt: string;
  photo: Buffer | null;
}

// Users' text is quoted as JSON, so that a line break in it cannot pose as another field.
function describePerson(person: Person | null): string {
  return person ? `${JSON.stringify(person.displayName)} (user ${person.id})` : 'a deleted account';
}

export function createReportMail(to: string, report: ReportDetails): Mail {
  const lines = [
    `Report: ${report.id}`,
    `Time: ${report.createdAt.toISOString()}`,
    `Reason: ${report.reason}`,
    `Reporter: ${describePerson(report.reporter)}`,
    `Reported: ${describePerson(report.target)}`,
    `Subject: ${report.subjectType} ${report.subjectId ?? '(deleted)'}`,
    `Content: ${JSON.stringify(report.excerpt)}`,
    `Details: ${JSON.stringify(report.details)}`,
  ];
  return {
    to,
    subject: `Pawpact report: ${report.reason} (${report.subjectType})`,
    text: `${lines.join('\n')}\n`,
    attachments: report.photo ? [{ filename: 'photo.jpg', content: report.photo }] : [],
  };
}
