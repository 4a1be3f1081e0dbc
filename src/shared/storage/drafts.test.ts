import { act, renderHook } from '@testing-library/react-native';

import { clearDraft, draftStore, getDraft, MAX_DRAFT_COUNT, saveDraft } from './drafts';
import { useDraftForm } from './useDraftForm';

const renderForm = () => renderHook(() => useDraftForm<{ text: string }>('note/1', { text: '' }));

beforeEach(() => draftStore.loadUser('user-1'));

test('a form restores its edits after a restart', async () => {
  const { result, unmount } = renderForm();
  await act(async () => result.current.setValue('text', 'Hello'));
  unmount();
  draftStore.unloadUser();
  await draftStore.loadUser('user-1');
  expect(renderForm().result.current.getValues()).toEqual({ text: 'Hello' });
});

test('submitting a form does not save a cleared draft again', async () => {
  const { result } = renderForm();
  await act(async () => result.current.setValue('text', 'Hello'));
  await act(() => result.current.handleSubmit(() => clearDraft('note/1'))());
  expect(getDraft('note/1')).toBeUndefined();
});

test('another user has no access to a draft', async () => {
  saveDraft('note/1', { text: 'Hello' });
  await draftStore.loadUser('user-2');
  expect(getDraft('note/1')).toBeUndefined();
});

test('drops the least recently edited draft above the limit', () => {
  for (let index = 0; index <= MAX_DRAFT_COUNT; index++) saveDraft(`note/${index}`, index);
  expect([getDraft('note/0'), getDraft('note/1')]).toEqual([undefined, 1]);
});
