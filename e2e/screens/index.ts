import { PROTOCOL_TOURS } from './protocolTours';
import { RECORD_TOURS } from './recordTours';
import { SETTINGS_TOURS } from './settingsTours';
import { TODAY_TOURS } from './todayTours';
import { VIAL_TOURS } from './vialTours';

export const TOURS = [
  ...TODAY_TOURS,
  ...PROTOCOL_TOURS,
  ...VIAL_TOURS,
  ...RECORD_TOURS,
  ...SETTINGS_TOURS,
];
