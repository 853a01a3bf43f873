import { startsWith } from '../support/steps';
import { LONG, type Tour } from './tour';

export const SETTINGS_TOURS: Tour[] = [
  {
    name: 'paywall',
    launch: { scenario: 'free', path: '/peptides' },
    isAudited: true,
    async walk(app, visit) {
      await app.tap('Add');
      await visit('offerings');
      await app.tap('Restore purchases');
      await visit('nothing-to-restore');
      await app.tap(startsWith('Subscribe'));
      await visit('unlocked');
    },
  },
  {
    name: 'paywall-store',
    launch: { scenario: 'free', path: '/paywall', billing: 'unreachable' },
    async walk(app, visit) {
      await visit('unreachable');
      await app.pressPanelButtons('slow');
      await app.tap('Retry');
      await visit('loading');
      await app.pressPanelButtons('fail');
      await app.tap(startsWith('Subscribe'));
      await visit('failed');
      await app.pressPanelButtons('pending');
      await app.choose(startsWith('Lifetime'));
      await app.tap(startsWith('Buy'));
      await visit('pending');
      await app.pressPanelButtons('slow');
      await app.tap(startsWith('Buy'));
      await visit('purchasing');
    },
  },
  {
    name: 'settings',
    launch: { scenario: 'pro', path: '/settings' },
    isAudited: true,
    async walk(app, visit) {
      await visit('screen', LONG);
      await app.tap(startsWith('Dosemark Pro is on'));
      await visit('already-pro');
      await app.tap('Close');
      await app.tap(startsWith('Privacy'));
      await visit('privacy');
      await app.tap('Back');
      await app.tap('Delete all data');
      await visit('delete-first');
      await app.tap('Continue');
      await visit('delete-final');
    },
  },
];
