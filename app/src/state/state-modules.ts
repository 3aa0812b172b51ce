import { adhkarModule } from './adhkar/adhkar-module';
import { alertsModule } from './alerts/alerts-module';
import { appearanceModule } from './appearance/appearance-module';
import { backupModule } from './backup/backup-module';
import { calendarModule } from './calendar/calendar-module';
import { cardsModule } from './cards/cards-module';
import { deviceModule } from './core/device';
import type { StateModule } from './core/state-module';
import { editionsModule } from './editions/editions-module';
import { journalModule } from './journal/journal-module';
import { khatmahModule } from './khatmah/khatmah-module';
import { launchLinksModule } from './launch/launch-links';
import { locationModule } from './location/location-module';
import { memorizationModule } from './memorization/memorization-module';
import { mosqueModule } from './mosque/mosque-module';
import { quranModule } from './quran/quran-module';
import { recitationModule } from './recitation/recitation-module';
import { searchModule } from './search/search-module';
import { settingsModule } from './settings/settings-module';
import { tasbihModule } from './tasbih/tasbih-module';
import { widgetsModule } from './widgets/widgets-module';

/** In start order. `deviceModule` is first because it sets the time that the others read. */
export const STATE_MODULES: StateModule[] = [
  deviceModule,
  launchLinksModule,
  settingsModule,
  locationModule,
  mosqueModule,
  calendarModule,
  appearanceModule,
  adhkarModule,
  tasbihModule,
  quranModule,
  editionsModule,
  khatmahModule,
  recitationModule,
  memorizationModule,
  cardsModule,
  journalModule,
  searchModule,
  alertsModule,
  widgetsModule,
  backupModule,
];
