import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { RugIcon } from 'phosphor-react-native/src/icons/Rug';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { ShieldStarIcon } from 'phosphor-react-native/src/icons/ShieldStar';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { TShirtIcon } from 'phosphor-react-native/src/icons/TShirt';
import { ThermometerIcon } from 'phosphor-react-native/src/icons/Thermometer';

import { BeadsIcon } from './beads-icon';
import type { IconComponent } from './icon';
import { KaabaIcon } from './kaaba-icon';

export const CATEGORY_ICONS = {
  morning: SunIcon,
  evening: SunHorizonIcon,
  'after-prayer': BeadsIcon,
  sleep: MoonStarsIcon,
  waking: AlarmIcon,
  home: HouseLineIcon,
  food: ForkKnifeIcon,
  travel: AirplaneTiltIcon,
  'daily-life': TShirtIcon,
  ablution: DropIcon,
  adhan: SpeakerHighIcon,
  mosque: MosqueIcon,
  'in-prayer': RugIcon,
  istikhara: SignpostIcon,
  praise: SparkleIcon,
  'quranic-supplications': BookOpenIcon,
  supplications: ScrollIcon,
  'ruqyah-quran': ShieldCheckIcon,
  'ruqyah-sunnah': ShieldStarIcon,
  distress: HeartIcon,
  illness: ThermometerIcon,
  funeral: LeafIcon,
  weather: CloudRainIcon,
  fasting: MoonIcon,
  'hajj-umrah': KaabaIcon,
  mine: BookmarkSimpleIcon,
} satisfies Record<string, IconComponent>;
