import { localDay } from '@camper/domain/days';
import { dequal } from 'dequal';
import { AppState } from 'react-native';

import { logbook } from '@/logbook';
import { i18n } from '@/shared/i18n';
import { deviceReminders, type Reminder } from '@/shared/notifications';

import { remindersPreference, useReminderProblem } from './setting';
import { wantedReminders } from './wantedReminders';

/** Keeps the device's reminders equal to the logbook's deadlines. Returns how to stop. */
export function followDeadlines(): () => void {
  let onDevice: Reminder[] | undefined;
  let isWaiting = false;
  let queue = Promise.resolve();

  async function update() {
    isWaiting = false;
    const isOn = remindersPreference.get();
    const wanted = isOn ? await wantedReminders(localDay(new Date())) : [];
    if (dequal(wanted, onDevice)) return;
    onDevice = undefined;
    const isAllowed = isOn && (await deviceReminders.isAllowed());
    await deviceReminders.replaceAll(
      isAllowed ? wanted : [],
      i18n.t('accommodationDetail:reminders.title')
    );
    onDevice = wanted;
    useReminderProblem.setState({
      problem: isOn && !isAllowed ? 'denied' : undefined,
    });
  }

  // One update at a time, and one more for all the changes that came meanwhile.
  function requestUpdate() {
    if (isWaiting) return;
    isWaiting = true;
    queue = queue
      .then(update)
      .catch(() => useReminderProblem.setState({ problem: 'failed' }));
  }

  // The permission may have changed outside the app, and later reminders may fit by now.
  function startAfresh() {
    queue = queue.then(() => void (onDevice = undefined));
    isWaiting = false;
    requestUpdate();
  }

  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active' && remindersPreference.get()) startAfresh();
  });
  const stops = [
    logbook.read.subscribe(requestUpdate),
    remindersPreference.subscribe(startAfresh),
  ];
  i18n.on('languageChanged', requestUpdate);
  requestUpdate();

  return () => {
    foreground.remove();
    stops.forEach((stop) => stop());
    i18n.off('languageChanged', requestUpdate);
  };
}
