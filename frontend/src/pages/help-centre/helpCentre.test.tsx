import { act, screen } from '@testing-library/react-native';

import { languagePreference } from '@/shared/i18n';
import { navigationRef } from '@/shared/navigation/navigationRef';
import { aTrip } from '@testing/records';
import { goTo, renderApp } from '@testing/renderApp';
import { press, type } from '@testing/user';

const draftTitle = () => screen.getByTestId('trip-editor-title').props.value;

async function startDraft() {
  await renderApp();
  await goTo('TripEditor');
  await type('trip-editor-title', 'Half typed');
}

afterEach(() => act(() => languagePreference.set(null)));

test("the help button opens the screen's article and keeps the draft", async () => {
  await startDraft();
  await press('header-help');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'HelpArticle',
    params: { articleId: 'plan-a-trip' },
  });
  await press('header-back');
  expect(draftTitle()).toBe('Half typed');
});

test('a change of language keeps the open screens and the draft', async () => {
  await startDraft();
  await goTo('Settings');
  await press('settings-language-fr');
  await screen.findByText('Langue');
  await press('header-back');
  expect(draftTitle()).toBe('Half typed');
  expect(screen.getByTestId('trip-editor-save')).toHaveTextContent(
    /Enregistrer/
  );
});

test("a found article's button opens its screen for the current trip", async () => {
  await renderApp([aTrip()]);
  await goTo('HelpCentre');
  await type('help-centre-search', 'diesel');
  await press('help-search-hit-track-expenses');
  await press('help-article-action');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ExpenseEditor',
    params: { tripId: 'trip' },
  });
});

test('a search without results leads back to the topics', async () => {
  await renderApp();
  await goTo('HelpCentre');
  await type('help-centre-search', 'qqqqzzzz');
  await press('help-search-empty-action');
  expect(screen.getByTestId('help-centre-introduction')).toBeOnTheScreen();
});

test('a term is shown large in another language', async () => {
  await renderApp();
  await goTo('HelpCentre');
  await press('help-centre-glossary');
  await press('help-glossary-kind-term');
  await press('help-glossary-term-motorhome');
  await press('help-large-language-fr');
  expect(screen.getByTestId('help-large-text')).toHaveTextContent(
    /^camping-car$/i
  );
});
