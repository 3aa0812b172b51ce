import { MUSHAF_EDITIONS } from '@remembrance/content/editions/mushaf-editions';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { getOfferedEditionsAtom } from '../../../state/editions/edition-choices';
import { selectMushafAtom } from '../../../state/quran/load-mushaf';
import { mushafIdAtom } from '../../../state/quran/mushaf-settings';
import { useLocale } from '../../../state/settings/locale';
import { ListSection } from '../../../ui/lists/list-section';
import { EditionCatalogNotice } from '../edition-catalog-notice';
import { EditionRow } from '../edition-row';

export function MushafChoices(): ReactNode {
  const { t, localize } = useLocale();
  const offeredEditions = useAtomValue(getOfferedEditionsAtom('mushaf'));
  const selectedId = useAtomValue(mushafIdAtom);
  const selectMushaf = useSetAtom(selectMushafAtom);
  return (
    <>
      {offeredEditions.length > 0 && (
        <ListSection title={t('quran.reader.mushafEdition')} footer={t('quran.reader.mushafNote')}>
          {MUSHAF_EDITIONS.filter((edition) => offeredEditions.includes(edition)).map((edition) => (
            <EditionRow
              key={edition.id}
              edition={edition}
              role="radio"
              title={localize(edition.name)}
              isSelected={edition.id === selectedId}
              onSelect={() => selectMushaf(edition.id)}
            />
          ))}
        </ListSection>
      )}
      <EditionCatalogNotice />
    </>
  );
}
