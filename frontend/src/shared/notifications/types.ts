export interface Reminder {
  /** Stable, so that a changed reminder replaces the old one. */
  id: string;
  title: string;
  body: string;
  /** Milliseconds since 1970. */
  at: number;
  /** Comes back when the reminder is tapped. */
  data: Record<string, string>;
}

export interface DeviceReminders {
  isSupported: boolean;
  isAllowed(): Promise<boolean>;
  /** Android lists the reminders under `channelName` in the app's settings. */
  askPermission(channelName: string): Promise<boolean>;
  /** Leaves exactly these on the device: any other is cancelled or, if shown already, dismissed. */
  replaceAll(reminders: Reminder[], channelName: string): Promise<void>;
  /** Also reports the tap that started the app. Returns how to stop listening. */
  onTap(listener: (data: Record<string, unknown>) => void): () => void;
}
