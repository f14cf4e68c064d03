import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { STORAGE_ERROR_MESSAGE } from '@/constants/messages';
import { createTestDatabase } from '../support/testDatabase';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test('the splash stays and nothing renders while the database opens', async () => {
  await renderApp({ services: { openRepository: () => new Promise(() => undefined) } });
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  expect(screen.queryByText('Dashboard')).toBeNull();
});

test('the splash hides once the data is ready', async () => {
  await renderApp();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a corrupt file shows the error toast and screen, and never the empty state', async () => {
  const { openRepository } = createTestDatabase(new Uint8Array(8192).fill(0xab));
  await renderApp({ services: { openRepository } });
  expect(screen.getByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Can’t open your projects')).toBeOnTheScreen();
  expect(screen.queryByText('No projects yet')).toBeNull();
});

test('Retry opens the app after a transient failure', async () => {
  const database = createTestDatabase();
  database.failAtStatement(0);
  await renderApp({ services: { openRepository: database.openRepository } });
  await pressButton('Retry');
  expect(screen.getByLabelText('0 Active')).toBeOnTheScreen();
});

test('a newer schema asks for an app update', async () => {
  const database = createTestDatabase();
  database.executeScript('PRAGMA user_version = 999');
  await renderApp({ services: { openRepository: database.openRepository } });
  expect(screen.getByText('Update Toolroll')).toBeOnTheScreen();
});

test('a render error shows the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ locale: { languageTag: 'not a language tag' } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test.each([
  ['/unknown', 'Page not found', '/'],
  ['/project/unknown', 'Project not found', '/'],
  ['/clients/unknown', 'Client not found', '/clients'],
  ['/rename-client/unknown', 'Client not found', '/clients'],
])('a link to %s shows "%s" with a way back to %s', async (url, expectedTitle, expectedPath) => {
  await renderApp({ url });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  await pressButton(/^Go to/);
  expect(screen).toHavePathname(expectedPath);
});
