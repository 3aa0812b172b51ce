import { useAtomValue } from 'jotai/react';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useState, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { isBackupUnavailable } from '../../domain/backup/backup-error';
import { useRootNavigation } from '../../routes/root-routes';
import { challengeAtom, requestCodeAtom } from '../../state/backup/sign-in-challenge';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { useTheme } from '../../ui/theme';
import { IllustratedHeading } from './illustrated-heading';
import { useActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

/** In a right-to-left field, the "@" or "." just typed would jump to the other end of the address. */
const EMAIL_INPUT_STYLE: TextStyle = { textAlign: 'left', direction: 'ltr', writingDirection: 'ltr' };

export function EmailScreen(): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const { navigate } = useRootNavigation();
  const { formatError } = useBackupFormatters();
  const { runningAction, error, clearError, runAction } = useActionRunner();
  const challenge = useAtomValue(challengeAtom);
  const [email, setEmail] = useState(challenge?.email ?? '');
  const isUnavailable = error !== undefined && isBackupUnavailable(error);

  const requestCode = async (): Promise<void> => {
    if (await runAction(requestCodeAtom, email)) navigate('BackupCode');
  };

  return (
    <Screen>
      <ScreenHeader title={t('backup.email.title')} />
      <ScreenScrollView>
        {isUnavailable && (
          <IllustratedHeading
            icon={CloudWarningIcon}
            title={t('backup.unavailable')}
            message={formatError(error)}
            isError
          />
        )}
        {/* With large text, the heading would push the field under the keyboard. */}
        {!isUnavailable && !hasLargeText && (
          <IllustratedHeading
            icon={EnvelopeSimpleIcon}
            title={t('backup.email.heading')}
            message={t('backup.email.message')}
          />
        )}
        <TextField
          label={t('backup.email.label')}
          hint={t('backup.email.hint')}
          error={error && !isUnavailable ? formatError(error) : undefined}
          value={email}
          onChangeText={(text) => {
            setEmail(text);
            clearError();
          }}
          onSubmitEditing={requestCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          style={EMAIL_INPUT_STYLE}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('backup.email.send')} isBusy={runningAction !== null} onPress={requestCode} />
      </ScreenFooter>
    </Screen>
  );
}
