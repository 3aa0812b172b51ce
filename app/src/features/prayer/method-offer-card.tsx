import { getCountryName } from '@remembrance/content/cities/cities';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { AirplaneLandingIcon } from 'phosphor-react-native/src/icons/AirplaneLanding';
import type { ReactNode } from 'react';

import { hasOffsets } from '../../domain/prayer/prayer-settings';
import { answerMethodOfferAtom, methodOfferAtom } from '../../state/location/method-offer';
import { linkOfferAtom } from '../../state/mosque/link-offer';
import { formatMethod } from '../../state/prayer/format-prayer-settings';
import { useTimesPreview } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { Text } from '../../ui/text/text';
import { NoticeCard } from './notice-card';

/** Offers the method of a country that the user has just entered. */
export function MethodOfferCard(): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const offer = useAtomValue(methodOfferAtom);
  const linkOffer = useAtomValue(linkOfferAtom);
  const settings = useAtomValue(prayerSettingsAtom);
  const answerOffer = useSetAtom(answerMethodOfferAtom);
  const previewTimes = useTimesPreview();
  // A restored place has its own method, so its offer is answered first.
  if (offer === null || linkOffer) return null;
  return (
    <NoticeCard
      icon={AirplaneLandingIcon}
      title={t('travel.offerTitle', { country: getCountryName(offer.countryCode, language) })}
      subtitle={formatMethod(offer.settings.method, locale)}
      acceptLabel={t('travel.useMethod')}
      declineLabel={t('travel.keepMethod')}
      onAnswer={answerOffer}
    >
      <TimeStrip items={previewTimes(offer.settings)} />
      {hasOffsets(settings) && (
        <Text variant="caption" color="accentText">
          {t('travel.clearsOffsets')}
        </Text>
      )}
    </NoticeCard>
  );
}
