import { expect, type Page } from '@playwright/test';
import {
  chooseFile,
  FULL_SWIPE,
  getButton,
  getCard,
  getCards,
  getChip,
  getField,
  getHeading,
  getText,
  PARTIAL_SWIPE,
  pickDate,
  scrollToEnd,
  startDrag,
  swipeCard,
} from './previewActions';
import { SCREENS } from './screenCatalog';

type Step = (page: Page) => Promise<unknown>;

const SAMPLE = '/?sample=8';
const KEYBOARD_HEIGHT_FRACTION = 0.4;

const tapButton =
  (name: string | RegExp): Step =>
  (page) =>
    getButton(page, name).tap();
const fillField =
  (name: string, text: string): Step =>
  (page) =>
    getField(page, name).fill(text);
const waitForText =
  (text: string | RegExp): Step =>
  (page) =>
    expect(getText(page, text)).toBeVisible();
const swipeFirstCard =
  (widthFraction: number): Step =>
  (page) =>
    swipeCard(getCards(page).first(), widthFraction);

async function searchWithoutMatch(page: Page) {
  await page.getByRole('searchbox').fill('zebra');
  await expect(getHeading(page, 'No matches.')).toBeVisible();
}

/** A browser has no on-screen keyboard, so the viewport shrinks by a keyboard's height. */
async function simulateKeyboard(page: Page) {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
  });
}

/** Stops the database worker's replies, which keeps the working state on screen. */
async function suspendDatabase(page: Page) {
  await page.workers()[0]!.evaluate(() => {
    self.postMessage = () => undefined;
  });
}

async function disableTextEncoder(page: Page) {
  await page.evaluate(() => {
    TextEncoder.prototype.encode = () => {
      throw new RangeError('Simulated allocation failure');
    };
  });
}

/** Each state is a start URL and the steps that follow it. */
export const STATES: Record<string, [url: string, ...steps: Step[]]> = {
  'dashboard-empty': ['/'],
  'dashboard-one': ['/?sample=1'],
  'dashboard-end': [SAMPLE, scrollToEnd],
  'dashboard-5000': ['/?sample=5000'],
  'active-empty': ['/', SCREENS.active],
  'active-one': ['/?sample=1', SCREENS.active],
  'active-no-match': [SAMPLE, SCREENS.active, searchWithoutMatch],
  'active-pressed': [SAMPLE, SCREENS.active, (page) => startDrag(getCard(page, 'Logo refresh'))],
  'active-swipe-partial': [SAMPLE, SCREENS.active, swipeFirstCard(PARTIAL_SWIPE)],
  'active-swipe-commit': [
    SAMPLE,
    SCREENS.active,
    (page) => startDrag(getCards(page).first(), { x: 245 }),
  ],
  'active-undo': [SAMPLE, SCREENS.active, swipeFirstCard(FULL_SWIPE), waitForText(/invoiced$/)],
  'active-write-error': [
    `${SAMPLE}&failWrites=1`,
    SCREENS.active,
    swipeFirstCard(FULL_SWIPE),
    waitForText(/^Couldn't save/),
  ],
  'invoiced-empty': ['/', SCREENS.invoiced],
  'invoiced-late-empty': ['/', SCREENS['invoiced-late']],
  'invoiced-paid-empty': ['/', SCREENS['invoiced-paid']],
  'invoiced-one': ['/?sample=2', SCREENS.invoiced],
  'invoiced-no-match': [SAMPLE, SCREENS.invoiced, searchWithoutMatch],
  'invoiced-swipe-paid': [SAMPLE, SCREENS.invoiced, swipeFirstCard(PARTIAL_SWIPE)],
  'invoiced-swipe-delete': [SAMPLE, SCREENS.invoiced, swipeFirstCard(-PARTIAL_SWIPE)],
  'invoiced-two-undos': [
    SAMPLE,
    SCREENS.invoiced,
    swipeFirstCard(-FULL_SWIPE),
    waitForText(/deleted$/),
    swipeFirstCard(FULL_SWIPE),
    waitForText(/” paid$/),
  ],
  'clients-empty': ['/', SCREENS.clients],
  'clients-one': ['/?sample=1', SCREENS.clients],
  'client-rename-error': [
    SAMPLE,
    SCREENS['client-rename'],
    fillField('Client name', ' '),
    tapButton('Save'),
  ],
  'client-merge': [
    SAMPLE,
    SCREENS['client-rename'],
    fillField('Client name', 'nova studio'),
    tapButton('Save'),
  ],
  'form-errors': [
    SAMPLE,
    SCREENS['form-new'],
    fillField('Client', 'Har'),
    (page) => getChip(page, 'Tomorrow').tap(),
    fillField('Amount', '12.345'),
    tapButton('Save'),
  ],
  'form-keyboard': [
    SAMPLE,
    SCREENS['form-new'],
    simulateKeyboard,
    fillField('Project name', 'Gift cards'),
    fillField('Client', 'Har'),
  ],
  'form-date-picker': ['/', SCREENS['form-new'], tapButton(/^Due date:/)],
  'form-saving': [SAMPLE, SCREENS['form-active'], scrollToEnd, suspendDatabase, tapButton('Save')],
  'form-write-error': [
    `${SAMPLE}&failWrites=1`,
    SCREENS['form-active'],
    tapButton('Save'),
    waitForText(/^Couldn't save/),
  ],
  'form-discard': [
    SAMPLE,
    SCREENS['form-new'],
    fillField('Project name', 'Gift cards'),
    tapButton('Cancel'),
  ],
  'form-delete': [SAMPLE, SCREENS['form-invoiced'], tapButton('Delete')],
  'form-payments': [SAMPLE, SCREENS['form-invoiced'], scrollToEnd],
  'form-deposit': [SAMPLE, SCREENS['form-active'], tapButton('Add a deposit'), scrollToEnd],
  'form-payment-errors': [
    SAMPLE,
    SCREENS['form-active'],
    tapButton('Add a deposit'),
    fillField('Payment 1', '5000'),
    (page) => pickDate(page, /^Payment 1 received on/, '2027-02-01'),
    tapButton('Save'),
    scrollToEnd,
  ],
  'form-reminder': [SAMPLE, SCREENS['form-invoiced'], tapButton('Send reminder')],
  'earnings-empty': ['/earnings'],
  'earnings-one': [SAMPLE, tapButton(/^Earned this year/)],
  'earnings-export': [
    SAMPLE,
    SCREENS.earnings,
    tapButton(/^Export/),
    waitForText('Your file is ready'),
  ],
  'currency-no-match': ['/', SCREENS.currency, searchWithoutMatch],
  'currency-changed': [
    '/',
    SCREENS.currency,
    (page) => getChip(page, /^UAE Dirham/).tap(),
    waitForText(/relabelled as AED/),
  ],
  'payment-term-error': [
    '/',
    SCREENS['payment-term'],
    fillField('Days to pay', '400'),
    tapButton('Save'),
  ],
  'backup-working': [SAMPLE, SCREENS.settings, suspendDatabase, tapButton(/^Save a backup/)],
  'backup-error': [
    SAMPLE,
    SCREENS.settings,
    disableTextEncoder,
    tapButton(/^Save a backup/),
    waitForText('Try again'),
  ],
  'restore-error': [
    '/',
    SCREENS.restore,
    (page) => chooseFile(page, Buffer.from('{"format": "toolroll-backup", "vers')),
    waitForText(/cut short/),
  ],
  'restore-confirm': [SAMPLE, SCREENS['restore-preview'], tapButton('Restore this backup')],
  'restore-done': [
    SAMPLE,
    SCREENS['restore-preview'],
    tapButton('Restore this backup'),
    tapButton('Replace'),
    waitForText('Backup restored'),
  ],
  'storage-error': ['/?failOpen=1'],
  'render-error': ['/?failRender=1'],
  'page-not-found': ['/unknown'],
  'project-not-found': ['/project/unknown'],
  'client-not-found': ['/clients/unknown'],
};
