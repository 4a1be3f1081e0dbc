import { createUserStore } from './createUserStore';

type Draft = { key: string; values: unknown };

export const MAX_DRAFT_COUNT = 20;

/** The unsent values of forms, most recently edited first. */
export const draftStore = createUserStore<Draft[]>('drafts', []);

function replaceDraft(key: string, replacements: Draft[]): void {
  draftStore
    .updateValue((drafts) =>
      [...replacements, ...drafts.filter((draft) => draft.key !== key)].slice(0, MAX_DRAFT_COUNT),
    )
    .catch((error: unknown) => console.warn(`Storing the draft ${key} failed.`, error));
}

/** `key` names the form and its subject, such as `report/<subjectId>`. */
export function getDraft<Values>(key: string): Values | undefined {
  return draftStore.getValue().find((draft) => draft.key === key)?.values as Values | undefined;
}

export function saveDraft(key: string, values: unknown): void {
  replaceDraft(key, [{ key, values }]);
}

export function clearDraft(key: string): void {
  replaceDraft(key, []);
}
