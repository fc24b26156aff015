import { wayTo, wayToScreen } from './wayTo';

const tabs = { name: 'Tabs' };
const centre = { name: 'HelpCentre' };
const article = (articleId: string) => ({
  name: 'HelpArticle',
  params: { articleId },
});

test('the form under the help is returned to, not opened again', () => {
  const stack = [tabs, { name: 'TripEditor' }, article('a'), centre];
  expect(wayToScreen(stack, 'TripEditor', 'now')).toEqual({ close: 2 });
});

test('a link back to an earlier article never closes a form in between', () => {
  expect(wayTo([tabs, article('a'), article('b')], article('a'))).toEqual({
    close: 1,
  });
  expect(
    wayTo(
      [tabs, article('a'), { name: 'TripEditor' }, article('b')],
      article('a')
    )
  ).toEqual({ close: 0, open: article('a') });
});

test('a screen within a trip gets the trip in view, the current one, or the list', () => {
  const trip = { name: 'TripDetail', params: { tripId: 'seen' } };
  const opened = (stack: object[], current?: string) =>
    wayToScreen([tabs, ...stack, article('a')], 'ExpenseEditor', current).open;
  expect(opened([trip], 'now').params).toEqual({ tripId: 'seen' });
  expect(opened([], 'now').params).toEqual({ tripId: 'now' });
  expect(opened([])).toEqual({ name: 'Trips' });
});

test("an accommodation's page is reached through the list", () =>
  expect(
    wayToScreen([tabs, article('a')], 'AccommodationDetail', 'now')
  ).toEqual({
    close: 1,
    open: { name: 'Accommodations' },
  }));
