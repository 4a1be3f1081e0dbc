import { create } from 'zustand';

type CheckInSheetState = { pactId: string | null; isUndoing: boolean };

/** The pact whose check-in sheet is open. Cards, action bars and reminders all open the one sheet. */
export const useCheckInSheetStore = create<CheckInSheetState>(() => ({
  pactId: null,
  isUndoing: false,
}));

export function openCheckInSheet(pactId: string): void {
  useCheckInSheetStore.setState({ pactId, isUndoing: false });
}

/** Opens the confirmation of an undo, in place of the check-in sheet. */
export function openUndoSheet(pactId: string): void {
  useCheckInSheetStore.setState({ pactId, isUndoing: true });
}

export function closeCheckInSheet(): void {
  useCheckInSheetStore.setState({ pactId: null });
}
