import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildSession, buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';

async function renamePet(text: string) {
  const user = buildUser({ pet: { species: 'cat', name: 'Miso' } });
  await renderApp('/me', { session: buildSession({ user }) });
  fireEvent.press(await screen.findByRole('button', { name: 'Pet’s name, Miso' }));
  fireEvent.changeText(await screen.findByLabelText('Pet’s name'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('renames the pet and keeps its species', async () => {
  const expectedPet = { species: 'cat', name: 'Nori' } as const;
  apiMock.onPut('/me/pet').reply(200, buildUser({ pet: expectedPet }));
  await renamePet('Nori');
  await screen.findByText('Name saved');
  expect(getRequestBodies('put', '/me/pet')).toEqual([expectedPet]);
});

test('shows the name on Me before the server answers', async () => {
  apiMock.onPut('/me/pet').reply(() => new Promise(() => {}));
  await renamePet('Nori');
  expect(await screen.findByRole('button', { name: 'Pet’s name, Nori' })).toBeOnTheScreen();
});

test('reopens with the typed name when the save fails', async () => {
  apiMock.onPut('/me/pet').networkError();
  await renamePet('Nori');
  await screen.findByText(/^We couldn’t save the name/);
  fireEvent.press(await screen.findByRole('button', { name: 'Pet’s name, Miso' }));
  expect(await screen.findByLabelText('Pet’s name')).toHaveDisplayValue('Nori');
});

test('refuses a name over the limit', async () => {
  await renamePet('🐾'.repeat(17));
  expect(await screen.findByText('Keep it to 16 characters.')).toBeOnTheScreen();
});
