export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

/** The notifications that the operating system holds, which outlast a process of the app. */
export function createNotificationSystem() {
  return {
    isPermitted: false,
    pending: new Map(),
    presented: [],
    channels: new Map(),
    categories: new Map(),
    lastResponse: null,
  };
}

/** Presents the requests whose date has come, and returns them. */
export function deliverDueNotifications(system) {
  const notifications = [...system.pending.values()]
    .filter(({ trigger }) => trigger.date <= Date.now())
    .map((request) => ({ request, date: request.trigger.date.getTime() }));
  for (const { request } of notifications) system.pending.delete(request.identifier);
  system.presented.push(...notifications);
  return notifications;
}

export function createNotificationsModule(system) {
  return {
    DEFAULT_ACTION_IDENTIFIER,
    SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    AndroidAudioUsage: { ALARM: 4, NOTIFICATION: 5 },
    AndroidAudioContentType: { SONIFICATION: 4 },
    getPermissionsAsync: async () => ({
      status: system.isPermitted ? 'granted' : 'undetermined',
      canAskAgain: true,
    }),
    requestPermissionsAsync: async () => void (system.isPermitted = true),
    getExactAlarmPermissionsAsync: async () => ({ granted: true }),
    getNotificationChannelsAsync: async () => [...system.channels.values()],
    setNotificationChannelAsync: async (id, channel) => void system.channels.set(id, { id, ...channel }),
    setNotificationCategoryAsync: async (id, actions) => void system.categories.set(id, actions),
    getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
    scheduleNotificationAsync: async (request) => void system.pending.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id) => void system.pending.delete(id),
    getPresentedNotificationsAsync: async () => [...system.presented],
    async dismissNotificationAsync(id) {
      system.presented = system.presented.filter(({ request }) => request.identifier !== id);
    },
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => void (system.lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    registerTaskAsync: jest.fn(),
  };
}
