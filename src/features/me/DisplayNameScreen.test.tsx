import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';

async function openEditor() {
  fireEvent.press(await screen.findByRole('button', { name: 'Your name, Mina' }));
  return screen.findByLabelText('Your name');
}

async function editName(text: string, buttonName: 'Save' | 'Back') {
  const app = await renderApp('/me');
  fireEvent.changeText(await openEditor(), text);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return app;
}

test('shows the saved name on Me', async () => {
  let user = buildUser();
  apiMock.onGet('/me').reply(() => [200, user]);
  apiMock.onPatch('/me').reply(({ data }) => {
    user = buildUser(JSON.parse(data));
    return [200, user];
  });
  await editName(' Mina K ', 'Save');
  expect(await screen.findByRole('button', { name: 'Your name, Mina K' })).toBeOnTheScreen();
});

test('shows the name on Me before the server answers', async () => {
  apiMock.onPatch('/me').reply(() => new Promise(() => {}));
  await editName('Mina K', 'Save');
  expect(await screen.findByRole('button', { name: 'Your name, Mina K' })).toBeOnTheScreen();
  expect(screen.queryByText('Name saved')).toBeNull();
});

describe('when the save fails', () => {
  beforeEach(async () => {
    apiMock.onPatch('/me').networkError();
    await editName('Mina K', 'Save');
    await screen.findByText(/^We couldn’t save the name\. We can’t reach Pawpact/);
  });

  test('shows the previous name', async () => {
    expect(await screen.findByRole('button', { name: 'Your name, Mina' })).toBeOnTheScreen();
  });

  test('reopens with the typed name', async () => {
    expect(await openEditor()).toHaveDisplayValue('Mina K');
  });

  test('forgets the typed name once it is discarded', async () => {
    await openEditor();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
    expect(await openEditor()).toHaveDisplayValue('Mina');
  });
});

test('closes without a request when the name is unchanged', async () => {
  const app = await editName('Mina ', 'Save');
  await waitFor(() => expect(app.getPathname()).toBe('/me'));
  expect(getRequestBodies('patch', '/me')).toEqual([]);
});

test('keeps an edit when leaving is cancelled', async () => {
  await editName('Mina K', 'Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mina K');
});

test('discards an edit after confirmation', async () => {
  await editName('Mina K', 'Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  expect(await screen.findByRole('button', { name: 'Your name, Mina' })).toBeOnTheScreen();
});
