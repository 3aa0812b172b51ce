import { getHadithDhikr } from '@remembrance/content/adhkar/catalog';
import { AFTER_ADHAN_ID, IFTAR_ID } from '@remembrance/content/adhkar/entry-ids';
import { getHadithMeaning } from '@remembrance/content/adhkar/localized-texts';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { StopCircleIcon } from 'phosphor-react-native/src/icons/StopCircle';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseAdhanLink, type AdhanCall } from '../../domain/adhan/adhan-link';
import type { AlertRoutes } from '../../routes/alert-routes';
import {
  adhanNameFormatterAtom,
  autoplayAdhanAtom,
  playAdhanAtom,
  playingAdhanAtom,
} from '../../state/adhan/adhan-playback';
import { getPrayerVoiceAtom } from '../../state/adhan/adhan-settings';
import { formatCitation } from '../../state/adhkar/format-citation';
import { stopSoundAtom } from '../../state/player/sound';
import { isIftarTimeAtom } from '../../state/ramadan/iftar';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { Skyline } from '../../ui/ornaments/skyline';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { SkyScreen } from '../../ui/screen/sky-screen';
import { Card } from '../../ui/surfaces/card';
import { ArabicText } from '../../ui/text/arabic-text';
import { ScriptText } from '../../ui/text/script-text';
import { Text } from '../../ui/text/text';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { useFormatOccurrence } from './use-format-occurrence';

function AdhanPlayButton({ call }: { call: AdhanCall }): ReactNode {
  const { t } = useLocale();
  const voice = useAtomValue(getPrayerVoiceAtom(call.prayer));
  const isPlaying = useAtomValue(playingAdhanAtom) !== null;
  const playAdhan = useSetAtom(playAdhanAtom);
  const autoplayAdhan = useSetAtom(autoplayAdhanAtom);
  const stopSound = useSetAtom(stopSoundAtom);

  const handleMount = useEffectEvent(() => autoplayAdhan(call));
  useEffect(() => handleMount(), []);

  return (
    <>
      {isPlaying ? (
        <Button icon={StopCircleIcon} label={t('adhan.stop')} onPress={stopSound} />
      ) : (
        <Button
          variant="secondary"
          icon={PlayCircleIcon}
          label={t('adhan.play')}
          onPress={() => playAdhan(call)}
        />
      )}
      {voice === null && <Banner message={t('adhan.noVoices')} />}
    </>
  );
}

function SupplicationCard({ dhikrId, title }: { dhikrId: string; title: string }): ReactNode {
  const locale = useLocale();
  const { language, readsArabic } = locale;
  const dhikr = getHadithDhikr(dhikrId);
  return (
    <Card style={styles.supplication}>
      <Text role="heading" variant="caption" weight="medium" color="accentText" align="center">
        {title}
      </Text>
      <ArabicText align="center">{dhikr.text}</ArabicText>
      <StarDivider />
      {!readsArabic && (
        <ScriptText color="textSecondary" align="center">
          {getHadithMeaning(dhikr, language)}
        </ScriptText>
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
  const formatAdhanName = useAtomValue(adhanNameFormatterAtom);
  // By the clock, not by the link: yesterday's notification can be opened during today's fast.
  const isIftarTime = useAtomValue(isIftarTimeAtom);
  const adhanCall = parseAdhanLink(linkParameters);
  if (adhanCall === null) return fallback;

  const { prayer, time } = adhanCall;
  const header = (
    <>
      <ScreenHeader title={t('adhan.title')} isOnArtwork />
      <View style={styles.titles}>
        <Text role="heading" variant="title" scale={1.35} scaling="none" color="onArtwork">
          {formatAdhanName(adhanCall)}
        </Text>
        <Text color="onArtwork">{formatOccurrence(time)}</Text>
      </View>
    </>
  );
  return (
    <SkyScreen skyName={prayer} artwork={<Skyline name={prayer} />} header={header}>
      <View style={styles.controls}>
        <AdhanPlayButton call={adhanCall} />
      </View>
      {isIftarTime && prayer === 'maghrib' && (
        <SupplicationCard dhikrId={IFTAR_ID} title={t('ramadan.iftarSupplication')} />
      )}
      <SupplicationCard dhikrId={AFTER_ADHAN_ID} title={t('adhan.supplication')} />
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: SCREEN_MARGIN + 4, paddingTop: 8, paddingBottom: 112 },
  controls: { gap: GAP, paddingTop: 8 },
  supplication: { gap: 10 },
});
