import type { ArabicCatalog } from '../catalog-types';
import type { englishCatalog } from '../en/catalog';
import * as adhkar from './adhkar';
import * as alerts from './alerts';
import * as appearance from './appearance';
import * as backup from './backup';
import * as cards from './cards';
import * as common from './common';
import * as editions from './editions';
import * as journal from './journal';
import * as location from './location';
import * as memorization from './memorization';
import * as mosque from './mosque';
import * as prayer from './prayer';
import * as quran from './quran';
import * as ramadan from './ramadan';
import * as recitation from './recitation';
import * as reminders from './reminders';
import * as search from './search';
import * as settings from './settings';
import * as widgets from './widgets';

/** Model-translated. Literal numbers use ASCII digits, which `localizeDigits` converts. */
export const arabicCatalog: ArabicCatalog<typeof englishCatalog> = {
  ...adhkar,
  ...alerts,
  ...appearance,
  ...backup,
  ...cards,
  ...common,
  ...editions,
  ...journal,
  ...location,
  ...memorization,
  ...mosque,
  ...prayer,
  ...quran,
  ...ramadan,
  ...recitation,
  ...reminders,
  ...search,
  ...settings,
  ...widgets,
};
