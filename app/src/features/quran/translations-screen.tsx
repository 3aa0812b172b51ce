import type { Edition } from '@remembrance/content/types/edition';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  getOfferedEditionsAtom,
  selectedTranslationsAtom,
  toggleTranslationAtom,
} from '../../state/editions/edition-choices';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ScriptText } from '../../ui/text/script-text';
import { Text } from '../../ui/text/text';
import { EditionCatalogNotice } from './edition-catalog-notice';
import { EditionRow } from './edition-row';
import { EditionWifiBanner } from './edition-wifi-banner';

function TranslationSection({ title, editions }: { title: string; editions: Edition[] }): ReactNode {
  const { localize } = useLocale();
  const selectedEditions = useAtomValue(selectedTranslationsAtom);
  const toggleTranslation = useSetAtom(toggleTranslationAtom);
  if (editions.length === 0) return null;
  return (
    <ListSection title={title}>
      {editions.map((edition) => {
        const { language } = edition;
        const languageName = localize(language.name);
        return (
          <EditionRow
            key={edition.id}
            edition={edition}
            role="checkbox"
            title={languageName}
            subtitle={localize(edition.name)}
            isSelected={selectedEditions.includes(edition)}
            onSelect={() => toggleTranslation(edition)}
            annotation={
              language.nativeName !== languageName && (
                <ScriptText language={language} variant="caption" color="textSecondary">
                  {language.nativeName}
                </ScriptText>
              )
            }
          />
        );
      })}
    </ListSection>
  );
}

export function TranslationsScreen(): ReactNode {
  const { t } = useLocale();
  const editions = useAtomValue(getOfferedEditionsAtom('translation'));
  return (
    <Screen>
      <ScreenHeader title={t('editions.translations')} />
      <ScreenScrollView>
        <EditionWifiBanner />
        <Text color="textSecondary" style={styles.hint}>
          {t('editions.hint')}
        </Text>
        <TranslationSection
          title={t('editions.bundled')}
          editions={editions.filter(({ delivery }) => delivery === 'bundled')}
        />
        <EditionCatalogNotice />
        <TranslationSection
          title={t('editions.downloadable')}
          editions={editions.filter(({ delivery }) => delivery !== 'bundled')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 4 } });
