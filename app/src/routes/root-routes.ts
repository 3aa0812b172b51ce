import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AdhkarRoutes } from './adhkar-routes';
import type { AlertRoutes } from './alert-routes';
import type { AppearanceRoutes } from './appearance-routes';
import type { BackupRoutes } from './backup-routes';
import type { CardRoutes } from './card-routes';
import type { JournalRoutes } from './journal-routes';
import type { MemorizationRoutes } from './memorization-routes';
import type { PrayerRoutes } from './prayer-routes';
import type { QuranRoutes } from './quran-routes';
import type { RamadanRoutes } from './ramadan-routes';
import type { RecitationRoutes } from './recitation-routes';
import type { SearchRoutes } from './search-routes';
import type { WidgetRoutes } from './widget-routes';

export type TabRoutes = {
  Home: undefined;
  Adhkar: undefined;
  Quran: undefined;
  Prayer: undefined;
  More: undefined;
};

/** The screens that are pushed over the tabs. */
export type StackRoutes = AdhkarRoutes &
  AlertRoutes &
  AppearanceRoutes &
  BackupRoutes &
  CardRoutes &
  JournalRoutes &
  MemorizationRoutes &
  PrayerRoutes &
  QuranRoutes &
  RamadanRoutes &
  RecitationRoutes &
  SearchRoutes &
  WidgetRoutes;

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & StackRoutes;

export type RouteProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
