import { openProtocol, openProtocolEditor, pickDateTime, startsWith } from '../support/steps';
import { LONG, type Tour } from './tour';

export const PROTOCOL_TOURS: Tour[] = [
  {
    name: 'new-protocol',
    launch: { scenario: 'empty', path: '/library' },
    isAudited: true,
    async walk(app, visit) {
      await visit('library');
      await app.getField('Search by name').fill('My blend');
      await visit('library-no-match');
      await app.tap(startsWith('Custom peptide'));
      await visit('editor-empty');
      await app.tap(app.getByRole('switch', 'Cycle on and off'));
      await app.tap(app.getByRole('switch', 'Finish after a set number'));
      await app.tap('Save');
      await visit('editor-errors', LONG);
    },
  },
  {
    name: 'protocol',
    launch: { scenario: 'demo' },
    isAudited: true,
    async walk(app, visit) {
      await app.openTab('Peptides');
      await visit('list', LONG);
      await app.tap(startsWith('Tirzepatide'));
      await visit('detail', LONG);
      await app.tap('Delete peptide');
      await visit('delete');
    },
  },
  {
    name: 'protocol-phase',
    launch: { scenario: 'demo' },
    async walk(app, visit) {
      await openProtocol(app, 'Ipamorelin');
      await visit('cycle');
      await app.tap('Finish');
      await visit('finish');
      await app.tap('Cancel');
      await app.tap('Back');
      await app.tap(startsWith('TB-500'));
      await visit('finished');
    },
  },
  {
    name: 'edit-protocol',
    launch: { scenario: 'demo' },
    async walk(app, visit) {
      await openProtocolEditor(app, 'Tirzepatide');
      await visit('weekdays', LONG);
      await app.choose('Every X hours');
      await app.getField('Hours between doses').fill('36');
      await visit('hours');
      await app.choose('Weekdays');
      await app.tap(app.getByRole('checkbox', 'Monday'));
      await app.tap(app.getByRole('checkbox', 'Friday'));
      await app.getField('Amount').fill('7.5');
      await app.tap('Save');
      await visit('keep-today');
      await app.tap('Keep for today');
      await visit('next-question');
    },
  },
  {
    name: 'edit-protocol-time',
    launch: { scenario: 'interrupted', time: '08:10' },
    async walk(app, visit) {
      await openProtocolEditor(app, 'BPC-157');
      await pickDateTime(app, startsWith('Change 8:00'), { time: '09:00' });
      await app.tap('Save');
      await visit('too-soon');
    },
  },
  {
    name: 'crowded',
    launch: { scenario: 'crowded' },
    async walk(app, visit) {
      await visit('today', LONG);
      await app.openSheet(/^Blend 2.*units/);
      await visit('log-sheet');
      await app.tap('Close');
      await app.openTab('History');
      await visit('history');
      await app.tap(startsWith('Filter by peptide'));
      await visit('history-filter');
      await app.tap('Cancel');
      await app.openTab('Peptides');
      await visit('peptides');
      await app.tap(startsWith('Blend 2'));
      await visit('detail');
      await app.tap(startsWith('Current vial'));
      await visit('vial');
    },
  },
];
