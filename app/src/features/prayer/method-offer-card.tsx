import { getCountryName } from '@remembrance/content/cities/cities';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { AirplaneLandingIcon } from 'phosphor-react-native/src/icons/AirplaneLanding';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { answerMethodOfferAtom, methodOfferAtom } from '../../state/location/method-offer';
import { useTimesDescription } from '../../state/prayer/use-times-description';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { Button } from '../../ui/controls/button';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { Card } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';

/** Offers the method of a country that the user has just entered. */
export function MethodOfferCard(): ReactNode {
  const { t, language } = useLocale();
  const offer = useAtomValue(methodOfferAtom);
  const { offsets } = useAtomValue(prayerSettingsAtom);
  const answerOffer = useSetAtom(answerMethodOfferAtom);
  const describeTimes = useTimesDescription();
  if (offer === null) return null;
  return (
    <Card style={styles.card}>
      <View accessible style={ROW_STYLE}>
        <RowContent
          icon={AirplaneLandingIcon}
          title={t('travel.offerTitle', { country: getCountryName(offer.countryCode, language) })}
          subtitle={`${t(`settings.methods.${offer.settings.method}`)}\n${describeTimes(offer.settings, ['fajr', 'maghrib', 'isha']) ?? ''}`}
        />
      </View>
      {Object.values(offsets).some((offset) => offset !== 0) && (
        <Text variant="caption" color="accentText">
          {t('travel.clearsOffsets')}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('travel.keepMethod')}
          onPress={() => answerOffer(false)}
          style={styles.action}
        />
        <Button label={t('travel.useMethod')} onPress={() => answerOffer(true)} style={styles.action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
