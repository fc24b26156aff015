import { create } from 'zustand';

/** How many pickers, prompts and share sheets the app itself has open. */
export const systemScreens = create(() => ({ open: 0 }));

/**
 * Android reports the app as in the background while a system screen is on
 * top. Work wrapped in this is not taken for the user leaving the app.
 */
export async function whileSystemScreenIsOpen<T>(
  work: () => Promise<T>
): Promise<T> {
  systemScreens.setState(({ open }) => ({ open: open + 1 }));
  try {
    return await work();
  } finally {
    systemScreens.setState(({ open }) => ({ open: open - 1 }));
  }
}
