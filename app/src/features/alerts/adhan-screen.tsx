import { getHadithDhikr } from '@remembrance/content/adhkar/catalog';
import { AFTER_ADHAN_ID } from '@remembrance/content/adhkar/entry-ids';
import { getHadithMeaning } from '@remembrance/content/adhkar/localized-texts';
import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { useAtomValue } from 'jotai/react';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { StopCircleIcon } from 'phosphor-react-native/src/icons/StopCircle';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseAdhanLink, shouldAutoplayAdhan, type AdhanCall } from '../../domain/adhan/adhan-link';
import { getToneFileName } from '../../domain/alerts/tones';
import type { AlertRoutes } from '../../routes/alert-routes';
import { adhanMuteEndAtom, isMutedAt } from '../../state/adhan/adhan-mute';
import { adhanSettingsAtom, getPrayerVoiceAtom } from '../../state/adhan/adhan-settings';
import { formatCitation } from '../../state/adhkar/format-citation';
import { useBundledSound } from '../../state/alerts/use-bundled-sound';
import { useServices } from '../../state/core/services';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { Skyline } from '../../ui/ornaments/skyline';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { SkyScreen } from '../../ui/screen/sky-screen';
import { Card } from '../../ui/surfaces/card';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { useFormatOccurrence } from './use-format-occurrence';

function AdhanPlayButton({ prayer, time }: AdhanCall): ReactNode {
  const { t } = useLocale();
  const { clock } = useServices();
  const { mode, toneId } = useAtomValue(adhanSettingsAtom)[prayer];
  const voice = useAtomValue(getPrayerVoiceAtom(prayer));
  const muteEnd = useAtomValue(adhanMuteEndAtom);
  const { isPlaying, playSound, stopSound } = useBundledSound(
    voice ? getAdhanFileNames(voice.id).full : getToneFileName(toneId),
    t('adhan.label', { prayer: t(`prayer.names.${prayer}`) }),
  );

  const autoplayAdhan = useEffectEvent(() => {
    if (mode === 'adhan' && !isMutedAt(time, muteEnd) && shouldAutoplayAdhan(time, clock.getNow()))
      playSound();
  });
  useEffect(() => autoplayAdhan(), []);

  return (
    <>
      {isPlaying ? (
        <Button icon={StopCircleIcon} label={t('adhan.stop')} onPress={stopSound} />
      ) : (
        <Button variant="secondary" icon={PlayCircleIcon} label={t('adhan.play')} onPress={playSound} />
      )}
      {voice === null && <Banner message={t('adhan.noVoices')} />}
    </>
  );
}

function SupplicationCard(): ReactNode {
  const locale = useLocale();
  const { t, language, readsArabic } = locale;
  const dhikr = getHadithDhikr(AFTER_ADHAN_ID);
  return (
    <Card style={styles.supplication}>
      <Text role="heading" variant="caption" weight="medium" color="accentText" align="center">
        {t('adhan.supplication')}
      </Text>
      <ArabicText align="center">{dhikr.text}</ArabicText>
      <StarDivider />
      {!readsArabic && (
        <Text color="textSecondary" align="center">
          {getHadithMeaning(dhikr, language)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {formatCitation(dhikr, locale)}
      </Text>
    </Card>
  );
}

interface AdhanScreenProps {
  linkParameters: AlertRoutes['Adhan'];
  /** Rendered if `linkParameters` are invalid. */
  fallback: ReactNode;
}

/** The destination of an adhan notification. */
export function AdhanScreen({ linkParameters, fallback }: AdhanScreenProps): ReactNode {
  const { t } = useLocale();
  const formatOccurrence = useFormatOccurrence();
  const adhanCall = parseAdhanLink(linkParameters);
  if (adhanCall === null) return fallback;

  const { prayer, time } = adhanCall;
  const header = (
    <>
      <ScreenHeader title={t('adhan.title')} isOnArtwork />
      <View style={styles.titles}>
        <Text role="heading" variant="title" scale={1.35} scaling="none" color="onArtwork">
          {t(`prayer.names.${prayer}`)}
        </Text>
        <Text color="onArtwork">{formatOccurrence(time)}</Text>
      </View>
    </>
  );
  return (
    <SkyScreen skyName={prayer} artwork={<Skyline name={prayer} />} header={header}>
      <View style={styles.controls}>
        <AdhanPlayButton prayer={prayer} time={time} />
      </View>
      <SupplicationCard />
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: SCREEN_MARGIN + 4, paddingTop: 8, paddingBottom: 112 },
  controls: { gap: GAP, paddingTop: 8 },
  supplication: { gap: 10 },
});
