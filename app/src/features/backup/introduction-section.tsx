import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { IllustratedHeading } from './illustrated-heading';

export function IntroductionSection(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  return (
    <>
      <IllustratedHeading
        icon={CloudArrowUpIcon}
        title={t('backup.introduction.title')}
        message={t('backup.introduction.message')}
      />
      <ListSection>
        <ListRow
          icon={CheckCircleIcon}
          title={t('backup.introduction.storedTitle')}
          subtitle={t('backup.introduction.stored')}
        />
        <ListRow
          icon={LockSimpleIcon}
          title={t('backup.introduction.excludedTitle')}
          subtitle={t('backup.introduction.excluded')}
        />
      </ListSection>
      <Button
        icon={EnvelopeSimpleIcon}
        label={t('backup.introduction.signIn')}
        onPress={() => navigate('BackupEmail')}
      />
    </>
  );
}
