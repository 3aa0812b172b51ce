import { useAtomValue, useSetAtom } from 'jotai/react';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getWidgetContent, WIDGET_NAMES, type WidgetName } from '../../domain/widgets/widget-snapshot';
import { useRootNavigation } from '../../routes/root-routes';
import { nowAtom } from '../../state/core/device';
import { useServices } from '../../state/core/services';
import { useLocale } from '../../state/settings/locale';
import { pinWidgetAtom, widgetSnapshotAtom } from '../../state/widgets/widget-snapshot';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListSection } from '../../ui/lists/list-section';
import { ROW_STYLE } from '../../ui/lists/row-content';
import { StarBadge } from '../../ui/ornaments/star-badge';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { HomeScreenIllustration } from './home-screen-illustration';
import { LockScreenSection } from './lock-screen-section';

const STEP_NAMES = ['open', 'browse', 'choose'] as const;

function AddInstructions({ name }: { name: WidgetName }): ReactNode {
  const { t, formatDigits } = useLocale();
  const { platform } = useServices().widgets;
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const names = { appName: t('common.appName'), widgetName: t(`widgets.names.${name}`) };
  return (
    <ListSection title={t('widgets.howToAdd')} footer={t(`widgets.notes.${platform}`)}>
      {STEP_NAMES.map((stepName, index) => (
        <View key={stepName} accessible style={styles.step}>
          <StarBadge label={formatDigits(index + 1)} size={hasLargeText ? 60 : 40} />
          <Text style={styles.stepText}>{t(`widgets.steps.${platform}.${stepName}`, names)}</Text>
        </View>
      ))}
    </ListSection>
  );
}

export function WidgetsScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const { platform } = useServices().widgets;
  const pinWidget = useSetAtom(pinWidgetAtom);
  const [name, setName] = useState<WidgetName>('NextPrayerWidget');
  const content = getWidgetContent(useAtomValue(widgetSnapshotAtom), name, useAtomValue(nowAtom));
  return (
    <Screen>
      <ScreenHeader title={t('widgets.title')} />
      <ScreenScrollView>
        <SegmentedControl
          label={t('widgets.choose')}
          options={WIDGET_NAMES.map((value) => ({ value, label: t(`widgets.names.${value}`) }))}
          value={name}
          onChange={setName}
        />
        <HomeScreenIllustration content={content} isSquare={name === 'NextPrayerWidget'} />
        <Text color="textSecondary" align="center" scale={0.94}>
          {t(`widgets.descriptions.${name}`)}
        </Text>
        {content.kind === 'prompt' && (
          <Button
            variant="secondary"
            icon={MapPinIcon}
            label={t('prayer.chooseLocation')}
            onPress={() => navigation.navigate('Location')}
          />
        )}
        {platform === 'ios' && content.kind === 'nextPrayer' && <LockScreenSection content={content} />}
        <AddInstructions name={name} />
      </ScreenScrollView>
      {platform === 'android' && (
        <ScreenFooter>
          <Button icon={PlusIcon} label={t('widgets.add')} onPress={() => void pinWidget(name)} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  step: hasLargeText ? { gap: 4, paddingVertical: GAP } : ROW_STYLE,
  stepText: { flexShrink: 1 },
}));
