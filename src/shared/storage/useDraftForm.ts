import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { getDraft, saveDraft } from './drafts';

/** A form that starts from the draft `key` and saves each edit to it. Call `clearDraft` once sent. */
export function useDraftForm<Values extends FieldValues>(
  key: string,
  emptyValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  const form = useForm<Values>({
    mode: 'onChange',
    defaultValues: { ...emptyValues, ...getDraft<Values>(key) },
  });
  const { watch } = form;
  useEffect(() => watch((values) => saveDraft(key, values)).unsubscribe, [key, watch]);
  return form;
}
