import { EDITIONS } from '@remembrance/content/editions/editions';
import { ADHAN_VOICES, MANIFEST_RECITERS } from '@remembrance/content/media/media-manifest';
import type { ReactNode } from 'react';

import { CONTENT_SOURCES, SOURCE_SECTION_IDS } from '../../domain/about/content-sources';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { SourceRow } from './source-row';

function EditionSources(): ReactNode {
  const { t, localize, formatDetails } = useLocale();
  const publishers = [...new Set(EDITIONS.map(({ publisher }) => publisher))];
  return (
    <ListSection title={t('about.sources.sections.editions')} footer={t('about.sources.editionsNote')}>
      {publishers.map((publisher) => {
        const names = EDITIONS.filter((edition) => edition.publisher === publisher).map(({ name }) =>
          localize(name),
        );
        return (
          <SourceRow
            key={publisher.url}
            title={localize(publisher.name)}
            credit={formatDetails([...new Set(names)])}
            licence={localize(publisher.licence)}
            url={publisher.url}
          />
        );
      })}
    </ListSection>
  );
}

export function SourcesScreen(): ReactNode {
  const { t, localize } = useLocale();
  return (
    <Screen>
      <ScreenHeader title={t('about.sources.title')} />
      <ScreenScrollView>
        {SOURCE_SECTION_IDS.map((sectionId) => (
          <ListSection key={sectionId} title={t(`about.sources.sections.${sectionId}`)}>
            {CONTENT_SOURCES[sectionId].map(({ id, licence, url }) => (
              <SourceRow
                key={id}
                title={t(`about.sources.${id}.title`)}
                credit={t(`about.sources.${id}.credit`)}
                licence={licence}
                url={url}
              />
            ))}
          </ListSection>
        ))}
        <EditionSources />
        <ListSection title={t('about.sources.sections.adhan')} footer={t('about.sources.adhanNote')}>
          {ADHAN_VOICES.map(({ id, name, credit, licence, creditUrl }) => (
            <SourceRow key={id} title={localize(name)} credit={credit} licence={licence} url={creditUrl} />
          ))}
        </ListSection>
        <ListSection
          title={t('about.sources.sections.recitation')}
          footer={t('about.sources.recitationNote')}
        >
          {MANIFEST_RECITERS.map(({ id, name, credit, creditUrl }) => (
            <SourceRow key={id} title={localize(name)} credit={credit} licence={null} url={creditUrl} />
          ))}
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
