import { FlashList } from '@shopify/flash-list';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCardId } from '../../domain/cards/card';
import { useRootNavigation } from '../../routes/root-routes';
import { cardSettingsAtom, updateCardSettingsAtom } from '../../state/cards/card-settings';
import { todayCardsAtom } from '../../state/cards/daily-cards';
import { likedCardListAtom } from '../../state/cards/liked-cards';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { CardBanner } from './card-banner';
import { CardItem } from './card-item';

const TABS = ['today', 'liked'] as const;

function TodayCards(): ReactNode {
  const { t } = useLocale();
  const cards = useAtomValue(todayCardsAtom);
  const settings = useAtomValue(cardSettingsAtom);
  const updateSettings = useSetAtom(updateCardSettingsAtom);
  return (
    <ScreenScrollView>
      {cards.map((card) => (
        <CardItem
          key={card.kind}
          card={card}
          title={t(`cards.dailyKinds.${card.kind}`)}
          banner={<CardBanner card={card} />}
        />
      ))}
      <ListSection footer={t('cards.notificationHint')}>
        <SwitchRow
          icon={BellIcon}
          title={t('cards.notification')}
          value={settings.isNotificationEnabled}
          onChange={(isNotificationEnabled) => updateSettings({ isNotificationEnabled })}
        />
      </ListSection>
    </ScreenScrollView>
  );
}

function LikedCards(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const cards = useAtomValue(likedCardListAtom);
  if (cards.length === 0) {
    const action = {
      label: t('cards.browse'),
      onPress: () => navigate('AssortedCards', undefined, { pop: true }),
    };
    return (
      <ScreenScrollView>
        <EmptyState
          icon={HeartIcon}
          title={t('cards.noLikesTitle')}
          message={t('cards.noLikesMessage')}
          action={action}
        />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={cards}
      keyExtractor={getCardId}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <CardItem card={item} title={t(`cards.kinds.${item.kind}`)} />
        </View>
      )}
      contentContainerStyle={styles.list}
    />
  );
}

export function DailyCardsScreen(): ReactNode {
  const { t, formatWeekdayAndDate } = useLocale();
  const today = useAtomValue(todayAtom);
  const [tab, setTab] = useState<(typeof TABS)[number]>('today');
  return (
    <Screen>
      <ScreenHeader title={t('cards.dailyTitle')} subtitle={formatWeekdayAndDate(today)} />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('cards.dailyTitle')}
          options={TABS.map((value) => ({ value, label: t(`cards.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'today' ? <TodayCards /> : <LikedCards />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  item: { paddingBottom: GAP },
});
