import { useAtomValue, useSetAtom } from 'jotai/react';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';

import { getDateRange } from '../../domain/mosque/stored-timetable';
import { hasOffsets } from '../../domain/prayer/prayer-settings';
import { locationAtom } from '../../state/location/location';
import { answerLinkOfferAtom, linkOfferAtom } from '../../state/mosque/link-offer';
import { formatOffsets } from '../../state/prayer/format-prayer-settings';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { NoticeCard } from './notice-card';

/** Asks whether the offsets and the mosque of a restored GPS place belong to the current location. */
export function LinkOfferCard(): ReactNode {
  const locale = useLocale();
  const { t, localize, formatDetails } = locale;
  const offer = useAtomValue(linkOfferAtom);
  const location = useAtomValue(locationAtom);
  const answerOffer = useSetAtom(answerLinkOfferAtom);
  if (!offer || location === null) return null;
  const contents = [
    hasOffsets(offer) && formatOffsets(offer.offsets, locale),
    Object.values(offer.mosque.iqamahRules).some(Boolean) && t('iqamah.title'),
    getDateRange(offer.mosque.timetable) !== null && t('myMosque.timetable'),
  ].filter((text) => text !== false);
  return (
    <NoticeCard
      icon={MapPinIcon}
      title={t('myMosque.unlinked.question', { city: localize(location.cityName) })}
      subtitle={t('myMosque.unlinked.title')}
      acceptLabel={t('myMosque.unlinked.accept')}
      declineLabel={t('myMosque.unlinked.decline')}
      onAnswer={answerOffer}
    >
      <Text weight="medium">{formatDetails(contents)}</Text>
    </NoticeCard>
  );
}
