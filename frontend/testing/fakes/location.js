// `phone` is the test's side of the module: the user's answer and the satellites.
jest.mock('expo-location', () => {
  const { AppState, Platform } = require('react-native');

  const phone = {
    reset() {
      Object.assign(phone, {
        servicesEnabled: true,
        /** What the user says when the system asks: granted, approximate or denied. */
        answer: 'granted',
        position: { latitude: 62.472, longitude: 6.155, accuracy: 5 },
        /** The options of each registered task. They outlast a restart of the app. */
        tasks: new Map(),
      });
    },
    /** Hands a batch to every registered task, and waits until they finish. */
    async deliver(locations) {
      const { execute } = require('expo-task-manager');
      for (const name of [...phone.tasks.keys()]) {
        const isDefined = await execute(name, { data: { locations } });
        if (!isDefined) phone.tasks.delete(name);
      }
    },
  };
  phone.reset();

  function permission() {
    const granted = phone.answer !== 'denied';
    const isPrecise = phone.answer === 'granted';
    const details =
      Platform.OS === 'android'
        ? { accuracy: isPrecise ? 'fine' : granted ? 'coarse' : 'none' }
        : { accuracy: phone.answer === 'approximate' ? 'reduced' : 'full' };
    return {
      granted,
      status: granted ? 'granted' : 'denied',
      canAskAgain: granted,
      [Platform.OS]: details,
    };
  }

  return {
    phone,
    Accuracy: { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
    hasServicesEnabledAsync: jest.fn(async () => phone.servicesEnabled),
    requestForegroundPermissionsAsync: jest.fn(async () => permission()),
    getCurrentPositionAsync: jest.fn(async () => ({
      coords: phone.position,
      timestamp: Date.now(),
    })),
    startLocationUpdatesAsync: jest.fn(async (name, options) => {
      if (phone.answer === 'denied') throw new Error('Not authorized');
      if (Platform.OS === 'android') {
        if (!options.foregroundService)
          throw new Error('Not authorized to use background location services');
        if (AppState.currentState !== 'active')
          throw new Error('Foreground service cannot be started');
      }
      phone.tasks.set(name, options);
    }),
    hasStartedLocationUpdatesAsync: async (name) => phone.tasks.has(name),
    stopLocationUpdatesAsync: jest.fn(async (name) => {
      if (!phone.tasks.delete(name)) throw new Error('Task not found');
    }),
  };
});

beforeEach(() => require('expo-location').phone.reset());
