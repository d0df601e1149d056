import { scanFirstPhoto, scanPhoto, setScanMode } from '../support/scan';
import {
  answerDialog,
  chainSteps,
  expectOutboxFile,
  expectText,
  fillFields,
  type LockedAction,
  openProject,
} from './lockedAction';

const FIRST_QUOTE = /Q-\d{4}-0001/;
const PHOTO_PATH = 'tests/fixtures/scans/01-nl-cutlist-clean.jpg';

const openDeliveryCheck = chainSteps(openProject('Warehouse mezzanine'), 'Delivery check');

function sendRequest(label: string) {
  return chainSteps(
    openProject('Stair railing'),
    label,
    /^Supplier: /,
    answerDialog(/^Muster Stahl/),
    'Preview',
    'Send',
  );
}

function choosePhoto(app) {
  app.page.removeAllListeners('filechooser');
  app.page.once('filechooser', (fileChooser) => fileChooser.setFiles(PHOTO_PATH));
  return app.press('Choose photo');
}

export const ORDERING_ACTIONS: LockedAction[] = [
  {
    name: 'request a quote',
    path: '/projects',
    start: sendRequest('Request quote'),
    expectDone: expectOutboxFile('mail', 'pdf'),
  },
  { name: 'order', path: '/projects', start: sendRequest('Order'), expectDone: expectOutboxFile('mail', 'pdf') },
  {
    name: 'send again',
    path: '/requests',
    start: chainSteps(FIRST_QUOTE, 'Send again'),
    expectDone: expectOutboxFile('mail', 'pdf'),
  },
  {
    name: 'share a request',
    path: '/requests',
    start: chainSteps(FIRST_QUOTE, /^View the document/, 'Open or share the PDF'),
    expectDone: expectOutboxFile('share', 'pdf'),
  },
  {
    name: 'print a request',
    path: '/requests',
    start: chainSteps(FIRST_QUOTE, /^View the document/, 'Print'),
    expectDone: expectOutboxFile('print', 'pdf'),
  },
  {
    name: 'change a price',
    path: '/requests',
    start: chainSteps(FIRST_QUOTE, 'Change the quoted price', fillFields({ 'Quoted price': '321.5' }), 'Save'),
    expectDone: expectText('€321.50'),
  },
  {
    name: 'change a status',
    path: '/requests',
    start: chainSteps(FIRST_QUOTE, (app) => app.selectOption('Status', 'Closed')),
    expectDone: (app) => app.getButton('Status: Closed').waitFor(),
  },
  {
    name: 'copy the mail text',
    path: '/requests',
    start: chainSteps(FIRST_QUOTE, 'More actions', answerDialog('Copy mail text')),
    expectDone: expectText('Copied'),
  },
  {
    name: 'save a supplier',
    path: '/suppliers',
    start: chainSteps(/^Muster Stahl/, fillFields({ Name: 'Acme Steel' }), 'Save'),
    expectDone: (app) => app.getButton(/^Acme Steel/).waitFor(),
  },
];

export const SCAN_ACTIONS: LockedAction[] = [
  {
    name: 'mail the differences',
    path: '/projects',
    start: chainSteps(openDeliveryCheck, 'Mail the differences'),
    expectDone: expectOutboxFile('mail', 'pdf'),
  },
  {
    name: 'scan a drawing',
    path: '/projects',
    start: chainSteps(openProject('Stair railing'), 'Scan drawing', choosePhoto),
    expectDone: chainSteps('Scan photo', answerDialog('Agree and send'), (app) =>
      app.getByTestId('review-row').first().waitFor(),
    ),
  },
  {
    name: 'scan a delivery note',
    path: '/projects',
    start: chainSteps(openDeliveryCheck, 'Scan note', choosePhoto),
    expectDone: chainSteps('Scan photo', expectText('Save delivery')),
  },
  {
    name: 'save a delivery',
    path: '/projects',
    start: chainSteps(openDeliveryCheck, 'Tick off by hand', 'Tick all', 'Save delivery'),
    expectDone: expectText('Everything was delivered as ordered.'),
  },
];

const openCapture = chainSteps((app) => app.open('/projects'), openProject('Stair railing'), 'Scan drawing');

/** Scans that were made during the trial. */
export const OPEN_SCAN_ACTIONS: LockedAction[] = [
  {
    name: 'add scanned lines',
    path: chainSteps(openCapture, scanFirstPhoto, expectText('Check 1 line')),
    start: chainSteps('Check 1 line', 'Save', 'Add 4 lines'),
    expectDone: (app) => app.getByTestId('line-row').nth(6).waitFor(),
  },
  {
    name: 'retry a scan',
    path: chainSteps(
      openCapture,
      (app) => setScanMode(app, 'fail'),
      scanPhoto,
      (app) => app.getButton('Try again').waitFor(),
      (app) => setScanMode(app, 'succeed'),
    ),
    start: chainSteps('Try again'),
    expectDone: expectText('Check 1 line'),
  },
];
