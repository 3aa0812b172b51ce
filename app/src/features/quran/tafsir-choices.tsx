import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import {
  getOfferedEditionsAtom,
  selectedTafsirAtom,
  selectTafsirAtom,
} from '../../state/editions/edition-choices';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { EditionCatalogNotice } from './edition-catalog-notice';
import { EditionRow } from './edition-row';

export function TafsirChoices({ onSelected }: { onSelected: () => void }): ReactNode {
  const { localize } = useLocale();
  const editions = useAtomValue(getOfferedEditionsAtom('tafsir'));
  const selectedEdition = useAtomValue(selectedTafsirAtom);
  const selectTafsir = useSetAtom(selectTafsirAtom);
  return (
    <>
      <ListSection>
        {editions.map((edition) => (
          <EditionRow
            key={edition.id}
            edition={edition}
            role="radio"
            title={localize(edition.name)}
            subtitle={localize(edition.language.name)}
            isSelected={edition === selectedEdition}
            onSelect={() => {
              selectTafsir(edition);
              onSelected();
            }}
          />
        ))}
      </ListSection>
      <EditionCatalogNotice />
    </>
  );
}
