import { CloudMoonIcon } from 'phosphor-react-native/src/icons/CloudMoon';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunDimIcon } from 'phosphor-react-native/src/icons/SunDim';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';

import type { SkyName } from '../tokens/colors';
import type { IconComponent } from './icon';

export const PRAYER_ICONS: Record<SkyName, IconComponent> = {
  fajr: CloudMoonIcon,
  sunrise: SunHorizonIcon,
  dhuhr: SunIcon,
  asr: SunDimIcon,
  maghrib: SunHorizonIcon,
  isha: MoonStarsIcon,
};
