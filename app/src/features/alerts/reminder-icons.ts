import { BedIcon } from 'phosphor-react-native/src/icons/Bed';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';

import type { ReminderTarget } from '../../domain/reminders/reminder';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import type { IconComponent } from '../../ui/icons/icon';

export const TARGET_KIND_ICONS: Record<ReminderTarget['kind'], IconComponent> = {
  category: BookOpenIcon,
  dhikr: BookmarkSimpleIcon,
  tasbih: BeadsIcon,
  istighfar: DropIcon,
  salawat: MosqueIcon,
  glorification: BeadsIcon,
  lastThird: MoonStarsIcon,
  midnight: MoonIcon,
  custom: BellIcon,
};

const CATEGORY_ICONS = new Map([
  ['morning', SunIcon],
  ['evening', SunHorizonIcon],
  ['sleep', BedIcon],
]);

export function getTargetIcon(target: ReminderTarget): IconComponent {
  const categoryIcon = target.kind === 'category' ? CATEGORY_ICONS.get(target.id) : undefined;
  return categoryIcon ?? TARGET_KIND_ICONS[target.kind];
}
