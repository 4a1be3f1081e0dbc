import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { updateDraft } from './onboardingDraft';

/** A form with one name, which copies each edit to the draft's `draftKey`. */
export function useDraftNameForm(
  draftKey: 'displayName' | 'petName',
  initialName: string,
): UseFormReturn<{ name: string }> {
  const form = useForm({ defaultValues: { name: initialName } });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ [draftKey]: values.name }),
      }),
    [draftKey, subscribe],
  );
  return form;
}
