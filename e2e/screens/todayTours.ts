import { openProtocol, pickDateTime, startsWith } from '../support/steps';
import { LONG, type Tour } from './tour';

export const TODAY_TOURS: Tour[] = [
  {
    name: 'first-launch',
    launch: { scenario: 'fresh' },
    isAudited: true,
    async walk(app, visit) {
      await visit('disclaimer');
      await app.tap('I understand');
      await visit('reminders');
      await app.tap('Not now');
      await visit('today');
      await app.openTab('Peptides');
      await visit('peptides');
      await app.openTab('History');
      await visit('history');
      await app.openTab('Progress');
      await visit('progress', LONG);
    },
  },
  {
    name: 'today',
    launch: { scenario: 'demo' },
    isAudited: true,
    async walk(app, visit) {
      await visit('doses', LONG);
      await app.openSheet(startsWith('Tirzepatide 5 mg'));
      await app.choose(startsWith('Left abdomen'));
      await visit('log-sheet');
      await app.tap('Save dose');
      await visit('logged');
      await app.openSheet('Log an extra or past dose');
      await visit('choose-peptide');
    },
  },
  {
    name: 'today-one-dose',
    launch: { scenario: 'free', time: '12:00' },
    async walk(app, visit) {
      await visit('due-now');
      await app.pressPanelButtons('+1 hour', '+1 hour');
      await visit('overdue');
      await app.pressPanelButtons('+12 hours', '+12 hours', '+12 hours', '+12 hours');
      await app.tap(startsWith('Log BPC-157'));
      await visit('all-done');
      await openProtocol(app, 'BPC-157');
      await app.tap('Pause');
      await app.tap('Back');
      await app.openTab('Today');
      await app.pressPanelButtons('+1 day');
      await visit('all-paused');
      await app.tap(startsWith('BPC-157 Paused'));
      await app.tap('Finish');
      await app.tap(
        app.getByRole('dialog', 'Finish BPC-157?').getByRole('button', { name: 'Finish' }),
      );
      await app.tap('Back');
      await visit('all-finished');
    },
  },
  {
    name: 'today-missed',
    launch: { scenario: 'interrupted', time: '07:30', permission: 'denied' },
    async walk(app, visit) {
      await app.pressPanelButtons('+12 hours', '+1 hour');
      await visit('reminders-denied');
      await app.pressPanelButtons('Deny notifications', 'Deny exact alarms');
      await visit('alarms-inexact');
      app.isFaultInjected = true;
      await app.pressPanelButtons('Notifier fails', '+1 day', 'Database fails');
      await app.tap('I skipped it');
      await visit('write-failed');
    },
  },
  {
    name: 'today-pro',
    launch: { scenario: 'demo', billing: 'unreachable' },
    async walk(app, visit) {
      await app.pressPanelButtons(...Array<string>(5).fill('+1 day'), 'Return to foreground');
      await visit('store-unreachable');
      await app.pressPanelButtons('lapse');
      await visit('lapsed');
      await app.pressPanelButtons('Owns Pro');
      await visit('restored');
    },
  },
  {
    name: 'log-sheet',
    launch: { scenario: 'demo' },
    async walk(app, visit) {
      await app.openSheet('Log an extra or past dose');
      await app.openSheet(app.sheet.getByRole('button', { name: 'Testosterone' }));
      await app.choose(startsWith('Left glute'));
      await visit('extra-dose');
      await app.getField('Amount').fill('1,000');
      await pickDateTime(app, startsWith('When'), { date: '2027-01-12' });
      await app.tap('Save dose');
      await visit('errors');
      await app.tap('Close');
      await visit('discard');
      await app.tap('Discard');
      await app.openSheet(/^BPC-157.*On time$/);
      await visit('edit-entry');
      await app.choose('Skipped');
      await visit('skipped');
    },
  },
  {
    name: 'failure-startup',
    launch: { scenario: 'free', database: 'failing' },
    isAudited: true,
    walk: (_app, visit) => visit('screen'),
  },
  {
    name: 'failure-not-found',
    launch: { scenario: 'free', path: '/protocols/unknown' },
    walk: (_app, visit) => visit('screen'),
  },
];
