import type { StackRoutes } from '../routes/root-routes';
import type { ScreenDefinitions } from './screen-definitions';
import { ADHKAR_SCREENS } from './screens/adhkar-screens';
import { ALERT_SCREENS } from './screens/alert-screens';
import { APPEARANCE_SCREENS } from './screens/appearance-screens';
import { BACKUP_SCREENS } from './screens/backup-screens';
import { CARD_SCREENS } from './screens/card-screens';
import { JOURNAL_SCREENS } from './screens/journal-screens';
import { MEMORIZATION_SCREENS } from './screens/memorization-screens';
import { PRAYER_SCREENS } from './screens/prayer-screens';
import { QURAN_SCREENS } from './screens/quran-screens';
import { RAMADAN_SCREENS } from './screens/ramadan-screens';
import { RECITATION_SCREENS } from './screens/recitation-screens';
import { SEARCH_SCREENS } from './screens/search-screens';
import { WIDGET_SCREENS } from './screens/widget-screens';

export const STACK_SCREENS: ScreenDefinitions<StackRoutes> = {
  ...ADHKAR_SCREENS,
  ...ALERT_SCREENS,
  ...APPEARANCE_SCREENS,
  ...BACKUP_SCREENS,
  ...CARD_SCREENS,
  ...JOURNAL_SCREENS,
  ...MEMORIZATION_SCREENS,
  ...PRAYER_SCREENS,
  ...QURAN_SCREENS,
  ...RAMADAN_SCREENS,
  ...RECITATION_SCREENS,
  ...SEARCH_SCREENS,
  ...WIDGET_SCREENS,
};
