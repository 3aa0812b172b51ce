import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarStarIcon } from 'phosphor-react-native/src/icons/CalendarStar';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TentIcon } from 'phosphor-react-native/src/icons/Tent';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';

import type { OccasionName } from '../../domain/ramadan/occasions';
import type { IconComponent } from '../../ui/icons/icon';

export const OCCASION_ICONS: Record<OccasionName, IconComponent> = {
  newYear: CalendarStarIcon,
  tasua: WavesIcon,
  ashura: WavesIcon,
  ramadanStart: MoonStarsIcon,
  eidAlFitr: MosqueIcon,
  sixOfShawwal: CalendarCheckIcon,
  firstTenOfDhulHijjah: SunIcon,
  arafah: MountainsIcon,
  eidAlAdha: MosqueIcon,
  tashriq: TentIcon,
  whiteDays: CircleIcon,
};
