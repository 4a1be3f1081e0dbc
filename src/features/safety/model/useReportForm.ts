import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { queryClient } from '@/shared/api/queryClient';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { clearDraft } from '@/shared/storage/drafts';
import { useDraftForm } from '@/shared/storage/useDraftForm';

import { createReport } from '../api/safetyApi';
import type { SubjectReference } from './reportSubject';
import { reportsQuery } from './safetyQueries';

export type ReportValues = { reason: Schemas['ReportReason'] | null; details: string };

type ReportForm = {
  control: Control<ReportValues>;
  /** True from the tap on, and false again when the request fails. */
  isSubmitted: boolean;
  submitReport: () => void;
};

export function useReportForm(reference: SubjectReference): ReportForm {
  const draftKey = `report/${reference.subjectId}`;
  // One id for all attempts, so that a retry after a lost response files no second report.
  const [id] = useState(() => randomUUID());
  const { control, handleSubmit } = useDraftForm<ReportValues>(draftKey, {
    reason: null,
    details: '',
  });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: createReport,
    meta: { describeFailure: (reason) => t('safety.report.failed', { reason }) },
    onSuccess: () => {
      clearDraft(draftKey);
      void queryClient.invalidateQueries(reportsQuery);
    },
  });

  return {
    control,
    isSubmitted: isPending || isSuccess,
    submitReport: handleSubmit(({ reason, details }) => {
      if (reason) mutate({ id, ...reference, reason, details: details.trim() || undefined });
    }),
  };
}
