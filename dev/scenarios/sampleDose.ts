import type { EntryStatus, Site } from '@/core/model';

const SAMPLE_SITES: Site[] = [
  'abdomenLeft',
  'abdomenRight',
  'thighLeft',
  'abdomenLeft',
  'thighRight',
  'abdomenRight',
  'armRight',
  'abdomenLeft',
  'gluteLeft',
  'thighLeft',
  'gluteRight',
];
const SAMPLE_NOTES = ['Travel day', 'Slight redness, gone in an hour', 'After the gym'];

export interface SampleDose {
  status: EntryStatus;
  delayMinutes: number;
  site: Site | null;
  notes: string;
}

function getSampleStatus(index: number): EntryStatus {
  if (index % 31 === 17) return 'missed';
  return index % 43 === 9 ? 'skipped' : 'injected';
}

/** A fixed pattern: mostly on time, with a few late doses, and skipped and missed ones if allowed. */
export function getSampleDose(index: number, allowsOmission: boolean): SampleDose {
  const hasDetails = index % 13 !== 12;
  return {
    status: allowsOmission ? getSampleStatus(index) : 'injected',
    delayMinutes: index % 11 === 10 ? 140 : (index * 7 + 4) % 19,
    site: (hasDetails && SAMPLE_SITES[index % SAMPLE_SITES.length]) || null,
    notes: (hasDetails && SAMPLE_NOTES[index % 23]) || '',
  };
}
