import * as Notifications from 'expo-notifications';

export const RECORDING_NOTICE = 'recording';

/** Without a handler, a notification that falls due while the app is open is dropped. */
export function showInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      // The app's own banner tells of a recording.
      shouldShowBanner: request.identifier !== RECORDING_NOTICE,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}
