import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { createJoinedProject } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pickDate, pressButton, pressChip, typeText } from '../support/userActions';

const NEW_FORM = { url: '/project/create' };
const EDIT_FORM = {
  projects: [createJoinedProject({ dueDate: '2027-05-20' })],
  url: '/project/logo-refresh',
};

function getLastFocusedLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props['aria-label'];
}

describe('entry', () => {
  test('the name field of a new project is focused on open', async () => {
    await renderApp(NEW_FORM);
    expect(screen.getByLabelText('Project name')).toHaveProp('autoFocus', true);
  });

  test.each([
    ['Project name', 'Client'],
    ['Client', 'Amount'],
    ['Amount', 'Notes'],
  ])('the return key moves from %s to %s', async (label, expectedLabel) => {
    await renderApp(NEW_FORM);
    fireEvent(screen.getByLabelText(label), 'submitEditing');
    expect(getLastFocusedLabel()).toBe(expectedLabel);
  });

  test('a suggestion fills in the existing client', async () => {
    await renderApp({ ...EDIT_FORM, ...NEW_FORM });
    typeText('Client', 'har');
    await pressButton('Harbor Bakery');
    expect(screen.getByLabelText('Client')).toHaveDisplayValue('Harbor Bakery');
  });

  test('a picked date is saved', async () => {
    const { database } = await renderApp(EDIT_FORM);
    await pickDate(/^Due date:/, '2027-06-01');
    await pressButton('Save');
    expect(database.readTables().projects).toMatchObject([{ dueDate: '2027-06-01' }]);
  });

  test('a cleared date is saved as null', async () => {
    const { database } = await renderApp(EDIT_FORM);
    await pressButton('Clear due date');
    await pressButton('Save');
    expect(database.readTables().projects).toMatchObject([{ dueDate: null }]);
  });

  test('opening the picker sets today on iOS and nothing on Android', async () => {
    await renderApp(NEW_FORM);
    await pressButton('Due date: No date');
    expect(
      screen.getByLabelText(
        Platform.OS === 'ios' ? 'Due date: Tue, Jan 12, 2027' : 'Due date: No date',
      ),
    ).toBeOnTheScreen();
  });

  test('the Today shortcut is the local date at 00:30 in Asia/Kolkata', async () => {
    await renderApp({
      ...NEW_FORM,
      now: '2027-05-20T00:30:00+05:30',
      locale: { timeZone: 'Asia/Kolkata' },
    });
    await pressChip('Today');
    expect(screen.getByLabelText('Due date: Thu, May 20, 2027')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('a failed Save focuses the first invalid field', async () => {
    await renderApp(NEW_FORM);
    typeText('Project name', 'Logo');
    typeText('Amount', 'abc');
    await pressButton('Save');
    expect(getLastFocusedLabel()).toBe('Client');
  });

  test('a failed Save announces the errors', async () => {
    await renderApp(NEW_FORM);
    await pressButton('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Name is required. Client is required',
    );
  });

  test('editing a field clears only its error', async () => {
    await renderApp(NEW_FORM);
    await pressButton('Save');
    typeText('Project name', ' ');
    expect(screen.queryByText('Name is required')).toBeNull();
    expect(screen.getByText('Client is required')).toBeOnTheScreen();
  });

  test('a transition with an invalid edit saves nothing', async () => {
    const { database } = await renderApp(EDIT_FORM);
    typeText('Project name', '');
    await pressButton('Mark invoiced');
    expect(database.readTables().projects).toMatchObject([
      { name: 'Logo refresh', status: 'active' },
    ]);
  });
});
