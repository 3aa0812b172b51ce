import { useAtomValue } from 'jotai/react';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Reminder } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { builtInRemindersAtom, userRemindersAtom } from '../../state/reminders/reminders';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListCell, ListSection, SECTION_TITLE_GAP, SectionTitle } from '../../ui/lists/list-section';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Card } from '../../ui/surfaces/card';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { ReminderRow } from './reminder-row';
import { StatusBanner } from './status-banner';
import { StatusLink } from './status-link';
import { SuhoorAlarmRow } from './suhoor-alarm-row';
import { useRevealAddedRow } from './use-reveal-added-row';

/** The built-in rows fill the first screen, so few of the user's rows are needed at first. */
const INITIAL_ROW_COUNT = 1;

function BuiltInSections(): ReactNode {
  const { t } = useLocale();
  const reminders = useAtomValue(builtInRemindersAtom);
  const renderRow = (reminder: Reminder): ReactNode => <ReminderRow key={reminder.id} reminder={reminder} />;
  return (
    <>
      <ListSection title={t('reminders.sections.adhkar')}>
        {reminders.filter(({ schedule }) => schedule.type !== 'night').map(renderRow)}
      </ListSection>
      <ListSection title={t('reminders.sections.night')}>
        {reminders.filter(({ schedule }) => schedule.type === 'night').map(renderRow)}
        <SuhoorAlarmRow />
      </ListSection>
    </>
  );
}

function EmptyReminders(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <Card>
      <EmptyState
        isCompact
        icon={BellIcon}
        title={t('reminders.emptyTitle')}
        message={t('reminders.emptyMessage')}
        action={{
          icon: PlusIcon,
          label: t('common.add'),
          onPress: () => navigation.navigate('ReminderForm'),
        }}
      />
    </Card>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const userReminders = useAtomValue(userRemindersAtom);
  const revealProps = useRevealAddedRow<Reminder>(userReminders.length);
  return (
    <Screen>
      <ScreenHeader
        title={t('reminders.title')}
        actions={
          <IconButton
            icon={PlusIcon}
            label={t('reminders.add')}
            onPress={() => navigation.navigate('ReminderForm')}
          />
        }
      />
      <FlatList
        {...revealProps}
        data={userReminders}
        renderItem={({ item, index }) => (
          <ListCell index={index} count={userReminders.length}>
            <ReminderRow reminder={item} />
          </ListCell>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <StatusBanner />
            <BuiltInSections />
            <SectionTitle title={t('reminders.sections.user')} />
          </View>
        }
        ListEmptyComponent={EmptyReminders}
        ListFooterComponent={StatusLink}
        ListFooterComponentStyle={styles.footer}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: SCREEN_MARGIN },
  header: { gap: GAP, paddingBottom: SECTION_TITLE_GAP },
  footer: { paddingTop: GAP },
});
