import { startsWith } from '../support/steps';
import { LONG, type Tour } from './tour';

export const RECORD_TOURS: Tour[] = [
  {
    name: 'history',
    launch: { scenario: 'demo', path: '/history' },
    isAudited: true,
    async walk(app, visit) {
      await visit('entries');
      await app.swipe(app.getButton(startsWith('Testosterone')).first());
      await visit('swiped');
      await app.choose('Missed');
      await visit('missed');
      await app.tap(startsWith('Filter by peptide'));
      await visit('peptide-filter');
      await app.tap('Tirzepatide');
      await visit('no-match');
    },
  },
  {
    name: 'progress',
    launch: { scenario: 'demo', path: '/progress' },
    isAudited: true,
    async walk(app, visit) {
      await visit('three-months', LONG);
      await app.tap(startsWith('Sun, Jan 10'));
      await visit('day');
    },
  },
  {
    name: 'progress-new',
    launch: { scenario: 'free', time: '12:00' },
    async walk(app, visit) {
      await app.openTab('Progress');
      await visit('day-one', LONG);
      await app.openTab('Today');
      await app.tap(startsWith('Log BPC-157'));
      await app.openTab('Progress');
      await visit('one-dose', LONG);
    },
  },
  {
    name: 'progress-interrupted',
    launch: { scenario: 'interrupted', path: '/progress' },
    walk: (_app, visit) => visit('gap', LONG),
  },
  {
    name: 'progress-long',
    launch: { scenario: 'threeYears', path: '/progress' },
    walk: (_app, visit) => visit('three-years', LONG),
  },
];
