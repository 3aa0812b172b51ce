import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CalendarStarIcon } from 'phosphor-react-native/src/icons/CalendarStar';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { ThermometerIcon } from 'phosphor-react-native/src/icons/Thermometer';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import type { ScreenName } from '../../state/search/searched-screens';
import type { TopicId } from '../../state/search/topics';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import type { IconComponent } from '../../ui/icons/icon';

export const SCREEN_ICONS: Record<ScreenName, IconComponent> = {
  Prayer: ClockIcon,
  Timetable: TableIcon,
  Qibla: CompassIcon,
  Calendar: CalendarDotsIcon,
  Ramadan: MoonStarsIcon,
  Tasbih: BeadsIcon,
  Quran: BookOpenTextIcon,
  Khatmah: BookOpenTextIcon,
  Memorization: SealCheckIcon,
  Reciters: HeadphonesIcon,
  QuranTranslations: TranslateIcon,
  Journal: NotebookIcon,
  JournalFasts: NotebookIcon,
  JournalOwedFasts: NotebookIcon,
  JournalOwedPrayers: NotebookIcon,
  JournalSettings: NotebookIcon,
  AssortedCards: ImagesIcon,
  DailyCards: HeartIcon,
  Reminders: AlarmIcon,
  AdhanSettings: SpeakerHighIcon,
  AlertStatus: BellIcon,
  Location: MapPinIcon,
  CalculationSettings: MosqueIcon,
  MethodSettings: MosqueIcon,
  MyMosque: MosqueIcon,
  MosqueSettings: MosqueIcon,
  TimetableImport: TableIcon,
  HijriSettings: CalendarStarIcon,
  Appearance: PaletteIcon,
  LanguageSettings: TranslateIcon,
  Widgets: SquaresFourIcon,
  Backup: CloudArrowUpIcon,
  RecentlyDeleted: TrashIcon,
  About: InfoIcon,
  Sources: InfoIcon,
};

export const TOPIC_ICONS: Record<TopicId, IconComponent> = {
  worry: CloudSunIcon,
  illness: ThermometerIcon,
  gratitude: SparkleIcon,
  debt: CoinsIcon,
  travel: AirplaneTiltIcon,
  family: HouseLineIcon,
};
