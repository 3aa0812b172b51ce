import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

import { RETAINED_NOTIFICATION_COUNT } from '../src/domain/notifications/notification-request';

const CREATE_STATEMENT = '    ApplicationLifecycleDispatcher.onApplicationCreate(this)\n';

/**
 * Each alarm starts the process or finds it running, so the timer runs at the start and every 10 minutes after it. It
 * never wakes the phone. The key in `extras` marks the notifications of expo-notifications.
 */
const DISMISSAL_STATEMENT = `    kotlin.concurrent.timer(daemon = true, period = 600_000L) {
      runCatching {
        val manager = applicationContext.getSystemService(android.content.Context.NOTIFICATION_SERVICE) as android.app.NotificationManager
        manager.activeNotifications
          .filter { it.notification.extras.containsKey("expo.notification_request") }
          .sortedByDescending { it.postTime }
          .drop(${RETAINED_NOTIFICATION_COUNT})
          .forEach { manager.cancel(it.tag, it.id) }
      }.onFailure { android.util.Log.w("MainApplication", "Dismissing old notifications failed", it) }
    }
`;

/**
 * Dismisses old notifications on Android without JavaScript, which an offline phone does not run: the background
 * task requires a network. expo-notifications can neither replace a delivered notification nor give it a timeout.
 */
export const withNotificationLimit: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(DISMISSAL_STATEMENT)) return modConfig;
    if (!contents.includes(CREATE_STATEMENT))
      throw new Error(`MainApplication.kt must contain "${CREATE_STATEMENT.trim()}"`);
    modConfig.modResults.contents = contents.replace(
      CREATE_STATEMENT,
      CREATE_STATEMENT + DISMISSAL_STATEMENT,
    );
    return modConfig;
  });
