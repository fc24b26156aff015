import { screen, waitFor } from '@testing-library/react-native';

import { logbook } from '@/logbook';

import { goTo, renderApp } from './renderApp';
import { press, type } from './user';

const idOf = (part) => `accommodation-editor-${part}`;

/** Works the accommodation editor as a person does. Parts are named without the test ids' prefix. */
export const editor = {
  async open(records, params) {
    await renderApp(records);
    await goTo('AccommodationEditor', params);
    await editor.find('name');
  },
  edit: (records, params) =>
    editor.open(records, {
      tripId: 'trip',
      accommodationId: 'accommodation',
      ...params,
    }),
  find: (part) => screen.findByTestId(idOf(part)),
  query: (part) => screen.queryByTestId(idOf(part)),
  all: (part) => screen.queryAllByTestId(idOf(part)),
  async press(...parts) {
    for (const part of parts) await press(idOf(part));
  },
  async fill(texts) {
    for (const [part, text] of Object.entries(texts))
      await type(idOf(part), text);
  },
  chooseDays: (...days) =>
    editor.press('dates', ...days.map((day) => `day-${day}`), 'calendar-done'),
  closes: () => waitFor(() => expect(editor.query('name')).toBeNull()),
  async save() {
    await editor.press('save');
    await editor.closes();
  },
};

export const stored = (entity) => logbook.read.allRecords(entity);
