import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

// The preset's AppState never reports anything.
AppState.currentState = 'active';
AppState.addEventListener = (event, listener) => {
  const entry = { event, listener };
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
};

/** Takes the app through these states, as the system would. */
export async function moveApp(...states) {
  for (const state of states) {
    await act(async () => {
      AppState.currentState = state;
      for (const { event, listener } of [...listeners])
        if (event === 'change') listener(state);
    });
  }
}
