import { TODAY, US_FORMATTERS } from '@/test/support/factories';
import type { ProjectDraft } from '@/types/projectForm';
import { EMPTY_PROJECT_DRAFT } from './projectDraft';
import { validateProjectDraft } from './projectValidation';

const VALID_DRAFT = { ...EMPTY_PROJECT_DRAFT, name: 'Logo', clientName: 'Nova', amountText: '450' };
const DEPOSIT = { id: 'a', amountText: '400.00', receivedOn: TODAY };

function validateChanges(changes: Partial<ProjectDraft>, storedFields: Partial<ProjectDraft> = {}) {
  const initialDraft = { ...VALID_DRAFT, ...storedFields };
  return validateProjectDraft(
    { ...initialDraft, ...changes },
    { initialDraft, today: TODAY, formatter: US_FORMATTERS },
  );
}

test('all field errors are reported together, in display order', () => {
  const { errors } = validateChanges({ name: ' ', clientName: '', amountText: 'abc' });
  expect(Object.entries(errors)).toEqual([
    ['name', 'Name is required'],
    ['clientName', 'Client is required'],
    ['amountText', 'Enter a number, like 1200.50'],
  ]);
});

test('values are trimmed and parsed', () => {
  expect(
    validateChanges({ name: ' Logo ', clientName: ' Nova  Studio ', amountText: '' }).values,
  ).toMatchObject({ name: 'Logo', clientName: 'Nova Studio', amountMinor: 0, notes: null });
});

test('a payment above the balance is rejected', () => {
  const payments = [DEPOSIT, { id: 'b', amountText: '50.01', receivedOn: TODAY }];
  expect(validateChanges({ payments }, { payments: [DEPOSIT] }).errors).toEqual({
    'payments.b.amountText': 'That’s more than the $50.00 left to pay',
  });
});

test('two new payments share the balance', () => {
  expect(
    Object.keys(validateChanges({ payments: [DEPOSIT, { ...DEPOSIT, id: 'b' }] }).errors),
  ).toEqual(['payments.b.amountText']);
});

test('an amount below what was received is rejected', () => {
  expect(validateChanges({ amountText: '399.99' }, { payments: [DEPOSIT] }).errors).toEqual({
    amountText: 'You’ve already received $400.00',
  });
});

test('an empty payment is rejected', () => {
  expect(validateChanges({ payments: [{ ...DEPOSIT, amountText: '' }] }).errors).toEqual({
    'payments.a.amountText': 'Enter the amount you received',
  });
});

test('a stored payment of 0 is accepted', () => {
  expect(validateChanges({}, { payments: [{ ...DEPOSIT, amountText: '0.00' }] }).errors).toEqual(
    {},
  );
});

test('a future payment date is rejected', () => {
  expect(validateChanges({ payments: [{ ...DEPOSIT, receivedOn: '2027-01-13' }] }).errors).toEqual({
    'payments.a.receivedOn': 'Choose today or an earlier date',
  });
});

test('a future invoice date is rejected', () => {
  expect(validateChanges({ invoicedOn: '2027-01-13' }, { invoicedOn: TODAY }).errors).toEqual({
    invoicedOn: 'Choose today or an earlier date',
  });
});

test('a stored date that is in the future after a time zone change is accepted', () => {
  expect(
    validateChanges({}, { payments: [{ ...DEPOSIT, receivedOn: '2027-01-13' }] }).errors,
  ).toEqual({});
});
