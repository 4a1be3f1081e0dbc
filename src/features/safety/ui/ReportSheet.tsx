import type { ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import type { Person } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Sheet } from '@/shared/ui/Sheet';

import { getSubjectReference, type ReportSubject } from '../model/reportSubject';
import { useReportForm } from '../model/useReportForm';
import { ReasonPicker } from './ReasonPicker';
import { ReportSentSheet } from './ReportSentSheet';

export type ReportSheetProps = { person: Person; subject: ReportSubject; onClose: () => void };

export function ReportSheet({ person, subject, onClose }: ReportSheetProps): ReactNode {
  const reference = getSubjectReference(person, subject);
  const { control, isSubmitted, submitReport } = useReportForm(reference);
  const name = person.displayName;
  if (isSubmitted) return <ReportSentSheet person={person} onClose={onClose} />;

  return (
    <Sheet
      title={t(`safety.report.title.${reference.subjectType}`, { name })}
      subtitle={t('safety.report.subtitle', { name })}
      onClose={onClose}
    >
      <ReasonPicker control={control} />
      <FormTextField
        control={control}
        name="details"
        label={t('safety.report.details')}
        placeholder={t('safety.report.detailsPlaceholder')}
        characterLimit={LIMITS.reportDetailsLength}
        multiline
      />
      <Button title={t('safety.report.send')} onPress={submitReport} />
    </Sheet>
  );
}
