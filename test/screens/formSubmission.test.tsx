import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { STORAGE_ERROR_MESSAGE } from '@/constants/messages';
import { createJoinedProject, NOW } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  createProjectInForm,
  firePan,
  getCard,
  openProject,
  pressButton,
  typeText,
} from '../support/userActions';

const NEW_FORM = { url: '/project/create' };
const EDIT_FORM = {
  projects: [createJoinedProject({ dueDate: '2027-05-20' })],
  url: '/project/logo-refresh',
};

describe('saving', () => {
  test('a due date is unchanged by three saves in America/Los_Angeles', async () => {
    const { database } = await renderApp({
      projects: EDIT_FORM.projects,
      locale: { timeZone: 'America/Los_Angeles' },
    });
    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      await openProject('Active');
      await pressButton('Save');
    }
    expect(database.readTables().projects).toMatchObject([{ dueDate: '2027-05-20' }]);
  });

  test('480.50 is unchanged by a second save where the decimal separator is a comma', async () => {
    const { database } = await renderApp({
      locale: { languageTag: 'de-DE', decimalSeparator: ',' },
    });
    await createProjectInForm('Logo refresh', 'Nova', '480.50');
    await openProject('Active');
    await pressButton('Save');
    expect(database.readTables().projects).toMatchObject([{ amountMinor: 48050 }]);
  });

  test('an invoice at 21:00 in America/Chicago shows that local day', async () => {
    await renderApp({
      ...EDIT_FORM,
      now: '2027-05-20T21:00:00-05:00',
      locale: { timeZone: 'America/Chicago' },
    });
    await pressButton('Mark invoiced');
    await pressButton(/^Outstanding/);
    expect(within(getCard('Logo refresh')).getByText('Invoiced on May 20')).toBeOnTheScreen();
  });

  test('"Move back to active" saves the edits and clears invoicedAt', async () => {
    const { database } = await renderApp({
      ...EDIT_FORM,
      projects: [createJoinedProject({ invoicedAt: NOW })],
    });
    typeText('Amount', '500');
    await pressButton('Move back to active');
    expect(database.readTables().projects).toMatchObject([
      { amountMinor: 50000, status: 'active', invoicedAt: null },
    ]);
  });

  test('a double tap on Save creates one project', async () => {
    const { database } = await renderApp(NEW_FORM);
    typeText('Project name', 'Logo');
    typeText('Client', 'Nova');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();
    expect(database.readTables().projects).toHaveLength(1);
  });

  test('a double tap on quick-add opens one form', async () => {
    await renderApp({ projects: EDIT_FORM.projects });
    const quickAddButton = screen.getByRole('button', { name: 'New project' });
    fireEvent.press(quickAddButton);
    fireEvent.press(quickAddButton);
    await advanceTime();
    expect(screen.getAllByLabelText('Project name', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  test('a failure at any statement shows the error toast and keeps the input', async () => {
    const { database } = await renderApp(NEW_FORM);
    typeText('Project name', 'Logo');
    typeText('Client', 'Nova');

    for (
      let statementIndex = 0;
      database.statements.at(-1) === 'ROLLBACK' || statementIndex === 0;
      statementIndex += 1
    ) {
      expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Logo');
      database.failAtStatement(statementIndex);
      await pressButton('Save');
      expect(screen.getByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
    }
    expect(database.readTables().projects).toHaveLength(1);
  });
});

describe('leaving', () => {
  test('Cancel without edits closes with no prompt', async () => {
    const { requestConfirmation } = await renderApp(EDIT_FORM);
    await pressButton('Cancel');
    expect(screen).toHavePathname('/');
    expect(requestConfirmation).not.toHaveBeenCalled();
  });

  test.each([
    [true, '/'],
    [false, '/project/logo-refresh'],
  ])('Cancel with edits, confirmed: %s, ends at %s', async (isConfirmed, expectedPath) => {
    const { requestConfirmation } = await renderApp(EDIT_FORM);
    requestConfirmation.mockResolvedValue(isConfirmed);
    typeText('Notes', 'Edited');
    await pressButton('Cancel');
    expect(screen).toHavePathname(expectedPath);
  });

  test('swipe-down with edits asks before discarding', async () => {
    const { requestConfirmation } = await renderApp(EDIT_FORM);
    typeText('Notes', 'Edited');
    // On iOS the native sheet turns the gesture into a back action.
    if (Platform.OS === 'ios') await act(async () => router.back());
    else await firePan('sheet-swipe-down', { translationY: 200 });
    expect(requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Discard your changes?' }),
    );
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('Delete, confirmed: %s, leaves %d projects', async (isConfirmed, expectedCount) => {
    const { database, requestConfirmation } = await renderApp(EDIT_FORM);
    requestConfirmation.mockResolvedValue(isConfirmed);
    await pressButton('Delete');
    expect(database.readTables().projects).toHaveLength(expectedCount);
  });

  test('Duplicate creates a project with the same fields and no dates or payments', async () => {
    const project = createJoinedProject({
      dueDate: '2027-01-01',
      notes: 'Scope',
      invoicedAt: NOW,
      payments: [{}],
    });
    const { database } = await renderApp({ ...EDIT_FORM, projects: [project] });
    await pressButton('Duplicate');
    await pressButton('Save');
    const { projects, payments } = database.readTables();
    expect(projects.filter(({ id }) => id !== project.id)).toMatchObject([
      {
        name: project.name,
        clientId: project.clientId,
        amountMinor: 45000,
        notes: 'Scope',
        dueDate: null,
        status: 'active',
      },
    ]);
    expect(payments).toHaveLength(1);
  });
});
