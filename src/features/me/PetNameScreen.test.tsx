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
  await screen.findByRole('button', { name: 'Pet’s name, Nori' });
  expect(getRequestBodies('put', '/me/pet')).toEqual([expectedPet]);
});

test('refuses a name over the limit', async () => {
  await renamePet('🐾'.repeat(17));
  expect(await screen.findByText('Keep it to 16 characters.')).toBeOnTheScreen();
});
