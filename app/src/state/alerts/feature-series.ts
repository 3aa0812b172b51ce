import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import type { NotificationContent } from '../../domain/notifications/notification-request';
import type { Translator } from '../../i18n/translator';
import { createToneChannel } from './tone-channel';

type FeatureAlert = Pick<AlertSeries, 'key' | 'recurrence'> &
  Pick<NotificationContent, 'title' | 'body' | 'link'>;

/** Creates a reminder that has the same text at each occurrence and plays the default tone. */
export function createFeatureSeries(t: Translator, { key, recurrence, ...texts }: FeatureAlert): AlertSeries {
  const content = { ...texts, channel: createToneChannel(t, DEFAULT_TONE_ID) };
  return { key, kind: 'reminder', label: content.title, recurrence, createContent: () => content };
}
