import { screen } from 'expo-router/testing-library';
import { SHARE_ERROR_MESSAGE, STORAGE_ERROR_MESSAGE } from '@/constants/messages';
import { serializeBackup } from '@/services/backup/backupWriter';
import { createDataset, createJoinedProject, NOW } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  createProjectInForm,
  FULL_SWIPE,
  openTab,
  pressButton,
  swipeCard,
} from '../support/userActions';

const PHONE_PROJECTS = [createJoinedProject()];
const BACKUP_TEXT = serializeBackup(
  createDataset(['Café menu', 'Website'].map((name) => createJoinedProject({ name }))),
  NOW,
);

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

async function chooseFile({ pickFile }: RenderedApp, text = BACKUP_TEXT) {
  const bytes = new TextEncoder().encode(text);
  pickFile.mockImplementation((readFile) =>
    readFile({ byteCount: bytes.length, readBytes: async () => bytes }),
  );
  await pressButton('Choose a file');
}

async function openRestorePreview() {
  const app = await renderApp({ projects: PHONE_PROJECTS, url: '/settings/restore' });
  await chooseFile(app);
  return app;
}

async function openExport(rowName: RegExp, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ projects: PHONE_PROJECTS, url: '/settings', ...options });
  await pressButton(rowName);
  await advanceTime(1);
  return app;
}

const listProjectNames = ({ database }: RenderedApp) =>
  database.readTables().projects.map(({ name }) => name);
const readSharedText = ({ shareFile }: RenderedApp) =>
  new TextDecoder().decode(shareFile.mock.calls[0][0].bytes);

describe('export', () => {
  test('a backup is named with the date', async () => {
    const { shareFile } = await openExport(/^Save a backup/);
    await pressButton('Save or send');
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'toolroll-backup-2027-01-12.json' }),
    );
  });

  test('a backup includes a change made while its screen was open', async () => {
    const app = await openExport(/^Save a backup/);
    await openTab('Active');
    await swipeCard('logo-refresh', FULL_SWIPE);
    await openTab('Dashboard');
    await advanceTime(1);
    await pressButton('Save or send');
    expect(JSON.parse(readSharedText(app)).projects).toMatchObject([{ status: 'invoiced' }]);
  });

  test('a failed read shows an error, and "Try again" prepares the file', async () => {
    const { database } = await renderApp({ url: '/settings' });
    database.failAtStatement(1);
    await pressButton(/^Save a backup/);
    await advanceTime(1);
    await pressButton('Try again');
    await advanceTime(1);
    expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
  });

  test('the button is disabled while the share sheet is open', async () => {
    const { shareFile } = await openExport(/^Save a backup/);
    shareFile.mockReturnValue(new Promise(() => undefined));
    await pressButton('Save or send');
    expect(screen.getByRole('button', { name: 'Save or send' })).toBeDisabled();
  });

  test('a share sheet failure shows an error toast', async () => {
    const { shareFile } = await openExport(/^Save a backup/);
    shareFile.mockRejectedValue(new Error('No activity'));
    await pressButton('Save or send');
    expect(screen.getByText(SHARE_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test('a spreadsheet follows the device’s decimal comma', async () => {
    const app = await openExport(/^Export a spreadsheet/, { locale: { decimalSeparator: ',' } });
    await pressButton('Save or send');
    expect(readSharedText(app)).toContain('Logo refresh;Harbor Bakery;Active;450,00;');
  });
});

describe('restore', () => {
  test('the empty Dashboard links to it', async () => {
    await renderApp();
    await pressButton('Restore from a backup');
    expect(screen).toHavePathname('/settings/restore');
  });

  test('canceling the picker shows no message', async () => {
    await renderApp({ url: '/settings/restore' });
    await pressButton('Choose a file');
    expect(screen.getByText('Find your backup')).toBeOnTheScreen();
  });

  test('an invalid file shows the cause', async () => {
    await chooseFile(await renderApp({ url: '/settings/restore' }), '');
    expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
  });

  test('the preview compares the backup with the phone', async () => {
    await openRestorePreview();
    expect(screen.getByLabelText('Projects: 2 in the backup, 1 on this phone')).toBeOnTheScreen();
  });

  test.each([
    [true, ['Café menu', 'Website']],
    [false, ['Logo refresh']],
  ])('confirmed: %s leaves the projects %j', async (isConfirmed, expectedNames) => {
    const app = await openRestorePreview();
    app.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressButton('Restore this backup');
    expect(listProjectNames(app)).toEqual(expectedNames);
  });

  test('Undo returns the previous data', async () => {
    await openRestorePreview();
    await pressButton('Restore this backup');
    await pressButton('Undo');
    expect(screen.getByLabelText('1 Active')).toBeOnTheScreen();
  });

  test('earlier Undo toasts are dismissed', async () => {
    await openRestorePreview();
    await openTab('Active');
    await swipeCard('logo-refresh', FULL_SWIPE);
    await openTab('Dashboard');
    await pressButton('Restore this backup');
    expect(screen.getByTestId('toast')).toHaveTextContent(/^Backup restored/);
  });

  test('a later write dismisses Undo, which would erase it', async () => {
    await openRestorePreview();
    await pressButton('Restore this backup');
    await createProjectInForm();
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a failed write shows the error toast and keeps the preview', async () => {
    const app = await openRestorePreview();
    app.database.failNextWrite();
    await pressButton('Restore this backup');
    expect(screen.getByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
  });
});
