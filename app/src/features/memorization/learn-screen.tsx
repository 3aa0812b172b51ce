import { useAtomValue, useSetAtom } from 'jotai/react';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState, type ReactNode } from 'react';

import { MAX_DRILL_PASS_COUNT } from '../../domain/memorization/drill';
import type { RouteProps } from '../../routes/root-routes';
import { nextDrillPassageAtom, startDrillAtom } from '../../state/memorization/drill';
import {
  memorizationSettingsAtom,
  updateMemorizationSettingsAtom,
} from '../../state/memorization/memorization-settings';
import { getPassageSpan } from '../../state/memorization/verse-spans';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { formatSpan } from './format-span';
import { MemorizedRow } from './memorized-row';
import { PassageFields } from './passage-fields';
import { PassagePreview } from './passage-preview';

function DrillOptionsSection(): ReactNode {
  const { t, formatNumber } = useLocale();
  const settings = useAtomValue(memorizationSettingsAtom);
  const updateSettings = useSetAtom(updateMemorizationSettingsAtom);
  return (
    <ListSection footer={t('memorization.learn.method', { count: settings.passCount })}>
      <StepperRow
        title={t('memorization.learn.passCount')}
        value={settings.passCount}
        valueText={formatNumber(settings.passCount)}
        min={1}
        max={MAX_DRILL_PASS_COUNT}
        onChange={(passCount) => updateSettings({ passCount })}
      />
      <SwitchRow
        title={t('memorization.learn.pause')}
        subtitle={t('memorization.learn.pauseHint')}
        value={settings.hasPause}
        onChange={(hasPause) => updateSettings({ hasPause })}
      />
    </ListSection>
  );
}

/** Sets up a drill, which plays in the reader. */
export function LearnScreen({ route, navigation }: RouteProps<'Learn'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const nextPassage = useAtomValue(nextDrillPassageAtom);
  const [passage, setPassage] = useState(route.params?.passage ?? nextPassage);
  const startDrill = useSetAtom(startDrillAtom);
  const span = getPassageSpan(passage);

  const startDrillInReader = (): void => {
    startDrill(passage);
    navigation.navigate('QuranReader', { surah: passage.surah, ayah: passage.firstAyah, isShortcut: true });
  };
  return (
    <Screen>
      <ScreenHeader title={t('memorization.learn.title')} subtitle={formatSpan(span, locale)} />
      <ScreenScrollView>
        <PassageFields passage={passage} onChange={setPassage} />
        <DrillOptionsSection />
        <ListSection>
          <ListRow
            icon={EyeSlashIcon}
            title={t('memorization.recall.title')}
            onPress={() => navigation.navigate('Recall', { span })}
          />
          <MemorizedRow span={span} />
        </ListSection>
        <PassagePreview passage={passage} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button icon={PlayIcon} label={t('memorization.learn.start')} onPress={startDrillInReader} />
      </ScreenFooter>
    </Screen>
  );
}
