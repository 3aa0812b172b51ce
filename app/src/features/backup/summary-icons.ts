import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';

import type { SummaryIconName } from '../../domain/backup/backup-summary';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import type { IconComponent } from '../../ui/icons/icon';

export const SUMMARY_ICONS: Record<SummaryIconName, IconComponent> = {
  beads: BeadsIcon,
  bell: BellIcon,
  book: BookOpenIcon,
  bookmark: BookmarkSimpleIcon,
  calendar: CalendarCheckIcon,
  heart: HeartIcon,
  mapPin: MapPinIcon,
  mosque: MosqueIcon,
  notebook: NotebookIcon,
  sealCheck: SealCheckIcon,
};
