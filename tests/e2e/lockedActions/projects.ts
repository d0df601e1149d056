import {
  answerDialog,
  chainSteps,
  expectOutboxFile,
  expectText,
  fillFields,
  type LockedAction,
  openProject,
  pressFirst,
} from './lockedAction';

const openGate = openProject('Driveway gate');

function chooseProjectAction(label: string) {
  return chainSteps(openGate, 'Project actions', answerDialog(label));
}

function choosePlanAction(label: string) {
  return chainSteps(openGate, 'Cutting plan', 'Plan actions', answerDialog(label));
}

export const PROJECT_ACTIONS: LockedAction[] = [
  {
    name: 'add a line',
    path: '/profile/en-ipe-200',
    start: chainSteps('Add to list', fillFields({ Length: '1234', Quantity: '2' }), 'Add'),
    expectDone: expectText('Added 2 × 1234 mm'),
  },
  {
    name: 'create a project',
    path: '/projects',
    start: chainSteps('Create project', fillFields({ 'Project name': 'Carport' }), 'Create'),
    expectDone: expectText('Carport'),
  },
  {
    name: 'change a project',
    path: '/projects',
    start: chainSteps(
      chooseProjectAction('Name, notes and price'),
      (app) => app.getField(/^Notes/).fill('Painted'),
      'Save',
    ),
    expectDone: chainSteps((app) => app.waitForSheetToClose(), expectText('Painted')),
  },
  {
    name: 'change a line',
    path: '/projects',
    start: chainSteps(openGate, pressFirst('line-row'), fillFields({ Quantity: '77' }), 'Save'),
    expectDone: expectText('77 × '),
  },
  {
    name: 'import a list',
    path: '/import',
    start: chainSteps(
      fillFields({ 'Or paste or type the list': '3x IPE 200 6000 S235JR' }),
      'Review list',
      fillFields({ 'Project name': 'Lintels' }),
      'Add 1 line',
    ),
    expectDone: (app) => app.getByTestId('line-row').waitFor(),
  },
  {
    name: 'share the PDF',
    path: '/projects',
    start: chooseProjectAction('Share as PDF'),
    expectDone: expectOutboxFile('share', 'pdf'),
  },
  {
    name: 'print',
    path: '/projects',
    start: chooseProjectAction('Print'),
    expectDone: expectOutboxFile('print', 'pdf'),
  },
  {
    name: 'export a spreadsheet',
    path: '/projects',
    start: chooseProjectAction('Export to Excel'),
    expectDone: expectOutboxFile('share', 'xlsx'),
  },
  {
    name: 'duplicate',
    path: '/projects',
    start: chooseProjectAction('Duplicate'),
    expectDone: expectText('Driveway gate (copy)'),
  },
];

export const CUTTING_ACTIONS: LockedAction[] = [
  {
    name: 'save a plan',
    path: '/projects',
    start: chainSteps(openProject('Stair railing'), 'Cutting plan', 'Save plan'),
    expectDone: expectText('Plan saved'),
  },
  {
    name: 'share the plan',
    path: '/projects',
    start: choosePlanAction('Share as PDF'),
    expectDone: expectOutboxFile('share', 'pdf'),
  },
  {
    name: 'print the plan',
    path: '/projects',
    start: choosePlanAction('Print'),
    expectDone: expectOutboxFile('print', 'pdf'),
  },
  {
    name: 'tick a cut',
    path: '/projects',
    start: chainSteps(openGate, 'Cutting plan', 'Saw list', (app) => app.getByRole('checkbox').first().click()),
    expectDone: expectText(/^1 \/ \d+$/),
  },
  {
    name: 'change an offcut',
    path: '/offcuts',
    start: chainSteps(pressFirst('offcut-row'), fillFields({ Length: '1111' }), 'Save'),
    expectDone: expectText('× 1111 mm'),
  },
  {
    name: 'add an offcut',
    path: '/offcuts',
    start: chainSteps('Add offcut', (app) => app.pickProfile('IPE 200'), fillFields({ Length: '1222' }), 'Save'),
    expectDone: expectText('× 1222 mm'),
  },
];
