import { answerDialog, chainSteps, expectOutboxFile, expectText, fillFields, type LockedAction } from './lockedAction';

function exportPlate(label: string) {
  return chainSteps('Export DXF', fillFields({ 'Plate name': 'Cleat' }), label);
}

export const TOOL_ACTIONS: LockedAction[] = [
  {
    name: 'save a calculation',
    path: '/tools/bending',
    start: chainSteps('Save calculation', fillFields({ Name: 'Tread' }), 'Save'),
    expectDone: expectText('Saved “Tread”'),
  },
  {
    name: 'share a calculation',
    path: '/tools/spacing',
    start: chainSteps('Share as PDF'),
    expectDone: expectOutboxFile('share', 'pdf'),
  },
  {
    name: 'share the tube template',
    path: '/tools/tube',
    start: chainSteps('Share 1:1'),
    expectDone: expectOutboxFile('share', 'pdf'),
  },
  {
    name: 'print the tube template',
    path: '/tools/tube',
    start: chainSteps('Print 1:1'),
    expectDone: expectOutboxFile('print', 'pdf'),
  },
  {
    name: 'add pieces to a project',
    path: '/tools/mitre',
    start: chainSteps('Add to project'),
    expectDone: chainSteps('Add', expectText(/^Added 4 pieces/)),
  },
];

export const PLATE_ACTIONS: LockedAction[] = [
  {
    name: 'share a DXF',
    path: '/tools/plate',
    start: exportPlate('Share DXF'),
    expectDone: expectOutboxFile('share', 'dxf'),
  },
  {
    name: 'mail a DXF',
    path: '/tools/plate',
    start: exportPlate('Email DXF'),
    expectDone: expectOutboxFile('mail', 'dxf'),
  },
  {
    name: 'ask for a price',
    path: '/tools/plate',
    start: exportPlate('Save and ask for a price'),
    expectDone: expectText('Get a price online'),
  },
  {
    name: 'get a price online',
    path: chainSteps(
      (app) => app.open('/tools/plate'),
      exportPlate('Save and ask for a price'),
      expectText('Get a price online'),
    ),
    start: chainSteps(/^Get a price online/),
    expectDone: chainSteps(answerDialog(/^Fractory/), expectOutboxFile('share', 'dxf')),
  },
  {
    name: 'save a plate',
    path: '/tools/plate',
    start: chainSteps('Save', fillFields({ 'Plate name': 'Shim' }), 'Save'),
    expectDone: expectText('Saved “Shim”'),
  },
  {
    name: 'duplicate a plate',
    path: '/plates',
    start: chainSteps('Actions for Pipe flange', answerDialog('Duplicate')),
    expectDone: expectText('Pipe flange (copy)'),
  },
];
