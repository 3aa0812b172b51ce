import { getToneFileName, type ReminderSoundId } from '../../domain/alerts/tones';
import { createChannel, type NotificationChannel } from '../../domain/notifications/notification-request';
import type { Translator } from '../../i18n/translator';

export function createToneChannel(
  t: Translator,
  soundId: ReminderSoundId,
  usage: NotificationChannel['usage'] = 'notification',
): NotificationChannel {
  const name = t(`alerts.channels.${usage}`, { sound: t(`alerts.sounds.${soundId}`) });
  return createChannel(name, soundId === 'silent' ? null : getToneFileName(soundId), usage);
}
