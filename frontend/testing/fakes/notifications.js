// `phone` is the test's side of the module: the user's answer, the clock and taps.
jest.mock('expo-notifications', () => {
  const { Platform } = require('react-native');
  const IOS_PENDING_LIMIT = 64;

  const phone = {
    reset() {
      Object.assign(phone, {
        status: 'undetermined',
        /** What the user says when the system asks. */
        answer: 'granted',
        channels: new Map(),
        scheduled: new Map(),
        presented: new Map(),
        listeners: new Set(),
        lastResponse: null,
      });
    },
    deliverUntil(time) {
      for (const [identifier, request] of phone.scheduled) {
        if (request.trigger.date > time) continue;
        phone.scheduled.delete(identifier);
        phone.presented.set(identifier, { date: time, request });
      }
    },
    tap(identifier) {
      phone.lastResponse = { notification: phone.presented.get(identifier) };
      phone.presented.delete(identifier);
      phone.listeners.forEach((listener) => listener(phone.lastResponse));
    },
  };
  phone.reset();

  const permission = () => ({
    status: phone.status,
    granted: phone.status === 'granted',
    canAskAgain: phone.status !== 'denied',
    expires: 'never',
  });

  return {
    phone,
    AndroidImportance: { MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async (id, channel) => {
      if (Platform.OS !== 'android') return null;
      phone.channels.set(id, channel);
      return { id, ...channel };
    }),
    getPermissionsAsync: jest.fn(async () => permission()),
    requestPermissionsAsync: jest.fn(async () => {
      // Android 13 shows no prompt until the app has a channel.
      const canAsk = Platform.OS !== 'android' || phone.channels.size > 0;
      if (canAsk && phone.status === 'undetermined')
        phone.status = phone.answer;
      return permission();
    }),
    scheduleNotificationAsync: jest.fn(async (request) => {
      const { identifier = `notification-${Math.random()}`, trigger } = request;
      if (trigger === null) {
        phone.presented.set(identifier, {
          request: { ...request, identifier },
        });
        return identifier;
      }
      phone.scheduled.delete(identifier);
      if (Platform.OS !== 'ios' || phone.scheduled.size < IOS_PENDING_LIMIT) {
        phone.scheduled.set(identifier, { ...request, identifier });
      }
      return identifier;
    }),
    getAllScheduledNotificationsAsync: async () => [
      ...phone.scheduled.values(),
    ],
    cancelScheduledNotificationAsync: async (identifier) => {
      phone.scheduled.delete(identifier);
    },
    getPresentedNotificationsAsync: async () => [...phone.presented.values()],
    dismissNotificationAsync: async (identifier) => {
      phone.presented.delete(identifier);
    },
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse() {
      phone.lastResponse = null;
    },
    addNotificationResponseReceivedListener(listener) {
      phone.listeners.add(listener);
      return { remove: () => phone.listeners.delete(listener) };
    },
  };
});

beforeEach(() => require('expo-notifications').phone.reset());
