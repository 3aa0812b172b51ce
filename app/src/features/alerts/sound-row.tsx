import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getToneFileName, type ReminderSoundId } from '../../domain/alerts/tones';
import { useBundledSound } from '../../state/alerts/use-bundled-sound';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Banner } from '../../ui/feedback/banner';
import { Icon } from '../../ui/icons/icon';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Sheet } from '../../ui/sheets/sheet';
import { createStylesHook } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';

export interface SoundOption<Id> {
  id: Id;
  title: string;
  subtitle?: string;
  /** The bundled file to preview, or null for silence. */
  fileName: string | null;
}

interface SoundRowProps<Id> {
  title: string;
  options: SoundOption<Id>[];
  value: Id;
  /** Shown above the options. */
  notice?: string;
  onChange: (id: Id) => void;
}

function PreviewButton({ title, fileName }: { title: string; fileName: string }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { isPlaying, playSound, stopSound } = useBundledSound(fileName, title);
  return (
    <IconButton
      icon={isPlaying ? StopIcon : PlayIcon}
      size={18}
      weight="fill"
      color={isPlaying ? 'onPrimary' : 'primary'}
      label={t(isPlaying ? 'alerts.stopPreview' : 'alerts.playPreview', { sound: title })}
      onPress={isPlaying ? stopSound : playSound}
      style={isPlaying ? styles.playing : styles.stopped}
    />
  );
}

/** A row that opens a sheet of sounds, each with a preview. */
export function SoundRow<Id extends string>({
  title,
  options,
  value,
  notice,
  onChange,
}: SoundRowProps<Id>): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const silenceIcon = (
    <View style={styles.silence}>
      <Icon icon={SpeakerSlashIcon} color="textSecondary" />
    </View>
  );
  return (
    <>
      <ListRow
        title={title}
        value={options.find(({ id }) => id === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        {notice !== undefined && <Banner message={notice} />}
        <ListSection>
          {options.map(({ id, fileName, ...texts }) => (
            <ChoiceRow
              key={id}
              {...texts}
              isSelected={id === value}
              onSelect={() => onChange(id)}
              leading={
                fileName === null ? silenceIcon : <PreviewButton title={texts.title} fileName={fileName} />
              }
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}

export function ToneRow<Id extends ReminderSoundId>({
  soundIds,
  ...rowProps
}: Omit<SoundRowProps<Id>, 'options'> & { soundIds: readonly Id[] }): ReactNode {
  const { t } = useLocale();
  const describeSound = (id: ReminderSoundId): Omit<SoundOption<Id>, 'id'> => ({
    title: t(`alerts.sounds.${id}`),
    subtitle: t(`alerts.soundDescriptions.${id}`),
    fileName: id === 'silent' ? null : getToneFileName(id),
  });
  return <SoundRow {...rowProps} options={soundIds.map((id) => ({ id, ...describeSound(id) }))} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  playing: { backgroundColor: colors.primary },
  stopped: { backgroundColor: colors.primaryContainer },
  silence: { width: MIN_TARGET_SIZE, alignItems: 'center' },
}));
