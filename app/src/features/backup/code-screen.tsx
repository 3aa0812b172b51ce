import { useAtomValue, useSetAtom } from 'jotai/react';
import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen';
import { useEffect, useState, type ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { signInAtom } from '../../state/backup/account';
import {
  challengeAtom,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  dismissChallengeAtom,
  getResendTime,
  resendCodeAtom,
  type SignInChallenge,
} from '../../state/backup/sign-in-challenge';
import { useServices } from '../../state/core/services';
import { useSecondsUntil } from '../../state/core/use-seconds-until';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { CodeInput } from './code-input';
import { IllustratedHeading } from './illustrated-heading';
import { useActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

interface ResendControlProps {
  resendAt: Date;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function ResendControl({ resendAt, ...buttonProps }: ResendControlProps): ReactNode {
  const { t, formatClockDuration } = useLocale();
  const remainingSeconds = useSecondsUntil(resendAt, true);
  if (remainingSeconds === 0)
    return <Button variant="plain" label={t('backup.code.resend')} {...buttonProps} />;
  return (
    <Text variant="caption" weight="medium" color="accentText" align="center">
      {t('backup.code.resendIn', { time: formatClockDuration(remainingSeconds) })}
    </Text>
  );
}

function CodeForm({ challenge }: { challenge: SignInChallenge }): ReactNode {
  const { t } = useLocale();
  const { popTo } = useRootNavigation();
  const { toast } = useServices();
  const { formatEmail, formatError } = useBackupFormatters();
  const { hasLargeText } = useTheme();
  const { runningAction, error, clearError, runAction } = useActionRunner();
  const [code, setCode] = useState('');
  const isRejected = error?.code === 'wrongCode' || error?.code === 'expiredCode';
  const visibleCode = isRejected ? '' : code;

  const submitCode = async (submittedCode: string): Promise<void> => {
    setCode(submittedCode);
    if (await runAction(signInAtom, challenge, submittedCode)) popTo('Backup');
  };

  const changeCode = (nextCode: string): void => {
    setCode(nextCode);
    clearError();
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  };

  const resendCode = async (): Promise<void> => {
    setCode('');
    if (await runAction(resendCodeAtom, challenge.email))
      toast.showMessage(t('backup.code.resent'), 'success');
  };

  const heading = (
    <IllustratedHeading
      icon={EnvelopeOpenIcon}
      title={t('backup.code.heading')}
      message={t('backup.code.message', { length: CODE_LENGTH })}
    >
      <Text weight="medium" align="center" direction="ltr">
        {formatEmail(challenge.email)}
      </Text>
    </IllustratedHeading>
  );

  return (
    <>
      <ScreenScrollView>
        {hasLargeText ? (
          <Text aria-hidden variant="caption" weight="medium" color="textSecondary">
            {t('backup.code.label')}
          </Text>
        ) : (
          heading
        )}
        <CodeInput
          label={t('backup.code.label')}
          code={visibleCode}
          codeLength={CODE_LENGTH}
          isInvalid={isRejected}
          onChange={changeCode}
        />
        {error && (
          <Text variant="caption" role="alert" color="error" align="center">
            {formatError(error)}
          </Text>
        )}
        {/* Above the cells, a heading in large text would push them under the keyboard. */}
        {hasLargeText && heading}
        {!error && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('backup.code.hint', { minutes: CODE_LIFETIME_MINUTES })}
          </Text>
        )}
        <ResendControl
          resendAt={getResendTime(challenge)}
          isBusy={runningAction === resendCodeAtom}
          isDisabled={runningAction === signInAtom}
          onPress={resendCode}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('backup.code.submit')}
          isBusy={runningAction === signInAtom}
          onPress={() => submitCode(visibleCode)}
        />
      </ScreenFooter>
    </>
  );
}

export function CodeScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const storedChallenge = useAtomValue(challengeAtom);
  const dismissChallenge = useSetAtom(dismissChallengeAtom);
  // A sign-in deletes the stored challenge before this screen has closed.
  const [initialChallenge] = useState(storedChallenge);
  const challenge = storedChallenge ?? initialChallenge;
  useEffect(
    () => navigation.addListener('beforeRemove', () => dismissChallenge()),
    [navigation, dismissChallenge],
  );
  return (
    <Screen>
      <ScreenHeader title={t('backup.email.title')} />
      {challenge && <CodeForm challenge={challenge} />}
    </Screen>
  );
}
