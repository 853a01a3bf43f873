import { openProtocol, openProtocolEditor, openVial, startsWith } from '../support/steps';
import { LONG, type Tour } from './tour';

const VIAL_STATES = [
  'Fine',
  'Low',
  'Expiring',
  'Expired',
  'Empty',
  'Paused',
  'Smallest',
  'Largest',
];

export const VIAL_TOURS: Tour[] = [
  {
    name: 'vial',
    launch: { scenario: 'demo' },
    isAudited: true,
    async walk(app, visit) {
      await openVial(app, 'Tirzepatide');
      await visit('screen', LONG);
      await app.tap('Correct count');
      await visit('correct-count');
      await app.tap('Cancel');
      await app.tap(startsWith('Doses from this vial'));
      await visit('record');
      await app.tap('Back');
      await app.tap('Start new vial');
      await visit('replace');
    },
  },
  {
    name: 'vial-state',
    launch: { scenario: 'vialStates' },
    async walk(app, visit) {
      await visit('nothing-today', LONG);
      await app.openTab('Peptides');
      await visit('peptides', LONG);
      for (const state of VIAL_STATES) {
        await app.tap(startsWith(`${state} 250`));
        await visit(`${state.toLowerCase()}-card`);
        await app.tap(startsWith('Current vial'));
        await visit(`${state.toLowerCase()}-screen`);
        await app.tap('Back');
        await app.tap('Back');
      }
    },
  },
  {
    name: 'vial-first',
    launch: { scenario: 'pro' },
    async walk(app, visit) {
      await openProtocol(app, 'BPC-157');
      await visit('card');
      await app.tap(startsWith('No open vial'));
      await app.tap('Start vial');
      await visit('errors');
      await app.tap('Work it out from the amount');
      await app.getField('Amount in the vial').fill('0.25');
      await app.getField('Number of days').fill('28');
      await visit('calculator');
      await app.tap('Start vial');
      await app.tap(startsWith('Log BPC-157'));
      await visit('last-dose');
      await app.tap(startsWith('Current vial'));
      await app.tap(startsWith('Discard vial'));
      await visit('none-open');
      await app.pressPanelButtons('lapse');
      await visit('locked-screen');
      await app.tap('Back');
      await visit('locked-card');
    },
  },
  {
    name: 'vial-recount',
    launch: { scenario: 'demo' },
    async walk(app, visit) {
      await openProtocolEditor(app, 'Tirzepatide');
      await app.getField('Amount').fill('7.5');
      await app.tap('Save');
      await visit('offer');
    },
  },
];
