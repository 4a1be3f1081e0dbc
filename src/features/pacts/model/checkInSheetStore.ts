import { create } from 'zustand';

/** The pact whose check-in sheet is open. Cards, action bars and reminders all open the one sheet. */
export const useCheckInSheetStore = create<{ pactId: string | null }>(() => ({ pactId: null }));

export function openCheckInSheet(pactId: string): void {
  useCheckInSheetStore.setState({ pactId });
}

export function closeCheckInSheet(): void {
  useCheckInSheetStore.setState({ pactId: null });
}
