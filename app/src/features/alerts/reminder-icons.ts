import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';

import { isCategoryId } from '../../domain/adhkar/categories';
import type { ReminderTarget } from '../../domain/reminders/reminder';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { CATEGORY_ICONS } from '../../ui/icons/category-icons';
import type { IconComponent } from '../../ui/icons/icon';

export const TARGET_KIND_ICONS: Record<ReminderTarget['kind'], IconComponent> = {
  category: BookOpenIcon,
  dhikr: BookmarkSimpleIcon,
  tasbih: BeadsIcon,
  istighfar: DropIcon,
  salawat: MosqueIcon,
  glorification: BeadsIcon,
  kahf: BookOpenIcon,
  lastThird: MoonStarsIcon,
  midnight: MoonIcon,
  custom: BellIcon,
};

export function getTargetIcon(target: ReminderTarget): IconComponent {
  return target.kind === 'category' && isCategoryId(target.id)
    ? CATEGORY_ICONS[target.id]
    : TARGET_KIND_ICONS[target.kind];
}
