import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Alert, Platform } from 'react-native';
import { deviceServices } from './deviceServices';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const REQUEST = {
  title: 'Delete?',
  message: 'Details',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
};

function createSharedFile(name: string) {
  return {
    name,
    mimeType: 'text/csv',
    uniformTypeIdentifier: 'public.text',
    bytes: new Uint8Array([65]),
  };
}

function renderDatePicker(timeZone: string) {
  const props = {
    value: '2027-05-19',
    timeZone,
    weekStartsOn: 1 as const,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<deviceServices.DatePicker {...props} />);
  const nativeProps =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0]
      : screen.root.props;
  return { props, nativeProps };
}

test('a haptic uses the API that needs no permission on Android', () => {
  deviceServices.playHaptic('tap');
  const callCounts = [Haptics.performAndroidHapticsAsync, Haptics.impactAsync].map(
    (mock) => jest.mocked(mock).mock.calls.length,
  );
  expect(callCounts).toEqual(Platform.OS === 'android' ? [1, 0] : [0, 1]);
});

test.each([
  ['Delete', true],
  ['Keep', false],
])('the confirmation button "%s" resolves to %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons!.find(({ text }) => text === label)!.onPress!(),
    );
  expect(await deviceServices.requestConfirmation(REQUEST)).toBe(expected);
});

test('the date picker opens near local noon of its value', () => {
  expect(renderDatePicker('America/Los_Angeles').nativeProps.value).toEqual(
    new Date('2027-05-19T12:00:00-07:00'),
  );
});

test('20 May picked at 00:30 in Asia/Kolkata is 2027-05-20', () => {
  const { props, nativeProps } = renderDatePicker('Asia/Kolkata');
  act(() => nativeProps.onValueChange({}, new Date('2027-05-20T00:30:00+05:30')));
  expect(props.onChange).toHaveBeenCalledWith('2027-05-20');
});

test('the cache keeps only the latest export', async () => {
  await deviceServices.shareFile(createSharedFile('first.csv'));
  await deviceServices.shareFile(createSharedFile('second.csv'));
  const files = new Directory(Paths.cache, 'exports').list();
  expect(files.map(({ name }) => name)).toEqual(['second.csv']);
  expect(shareAsync).toHaveBeenLastCalledWith(files[0].uri, expect.anything());
});

test('after a picked file is read, iOS deletes its copy and Android keeps the original', async () => {
  const pickedFile = new File(Paths.cache, 'picked.json');
  pickedFile.write('{}');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: pickedFile.uri, name: 'picked.json', lastModified: 0 }],
  });
  expect(
    await deviceServices.pickFile(async (file) => [file.byteCount, ...(await file.readBytes())]),
  ).toEqual([2, 123, 125]);
  expect(pickedFile.exists).toBe(Platform.OS === 'android');
});

test('a canceled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceServices.pickFile(jest.fn())).toBeNull();
});
