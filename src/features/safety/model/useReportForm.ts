import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { create } from 'zustand';

import { useUserId } from '@/features/session/model/sessionStore';
import { queryClient } from '@/shared/api/queryClient';
import type { Schemas } from '@/shared/api/types';

import { createReport } from '../api/safetyApi';
import type { SubjectReference } from './reportSubject';
import { reportsQuery } from './safetyQueries';

export type ReportValues = { reason: Schemas['ReportReason'] | null; details: string };

type ReportForm = {
  control: Control<ReportValues>;
  isSending: boolean;
  isSent: boolean;
  submitReport: () => void;
  /** Keeps the unsent values for the next form on the same subject. */
  saveDraft: () => void;
};

const draftStore = create<Record<string, ReportValues | undefined>>(() => ({}));

export function useReportForm(reference: SubjectReference): ReportForm {
  const draftKey = `${useUserId()}/${reference.subjectId}`;
  // One id for all attempts, so that a retry after a lost response files no second report.
  const [id] = useState(() => randomUUID());
  const { control, getValues, handleSubmit } = useForm<ReportValues>({
    defaultValues: draftStore.getState()[draftKey] ?? { reason: null, details: '' },
  });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: createReport,
    onSuccess: () => {
      draftStore.setState({ [draftKey]: undefined });
      void queryClient.invalidateQueries(reportsQuery);
    },
  });

  return {
    control,
    isSending: isPending,
    isSent: isSuccess,
    submitReport: handleSubmit(({ reason, details }) => {
      if (reason) mutate({ id, ...reference, reason, details: details.trim() || undefined });
    }),
    saveDraft: () => draftStore.setState({ [draftKey]: getValues() }),
  };
}
