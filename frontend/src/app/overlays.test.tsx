import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { logbook } from '@/logbook';
import { moveApp } from '@testing/appState';
import { anAccommodation, aPhoto, aTrip } from '@testing/records';
import { goTo, renderApp } from '@testing/renderApp';
import { press } from '@testing/user';

const STATUS_BAR = 59;

async function openViewer(trip) {
  await renderApp([trip, anAccommodation({ coverPhotoId: 'photo' }), aPhoto()]);
  await act(() => logbook.unlock('trip'));
  await goTo('AccommodationDetail', {
    tripId: 'trip',
    accommodationId: 'accommodation',
  });
  await press('accommodation-detail-photo');
}

beforeAll(() => {
  const {
    SafeAreaInsetsContext,
    useSafeAreaInsets,
  } = require('react-native-safe-area-context');
  const { useContext } = require('react');
  useSafeAreaInsets.mockImplementation(function useInsets() {
    const insets = useContext(SafeAreaInsetsContext);
    return insets?.isPhone
      ? insets
      : { top: STATUS_BAR, bottom: 34, left: 0, right: 0, isPhone: true };
  });
});

test('the photo viewer stays clear of the status bar while a banner shows', async () => {
  await openViewer(aTrip());
  const banners = screen.getByTestId('shell-banners', {
    includeHiddenElements: true,
  });
  await act(async () =>
    banners.props.onLayout({ nativeEvent: { layout: { height: 48 } } })
  );
  expect(screen.getByTestId('photo-viewer')).toHaveStyle({
    paddingTop: STATUS_BAR,
  });
});

test.each([true, false])(
  'in the app switcher, iOS covers the viewer of a protected trip: %s',
  async (isProtected) => {
    await openViewer(aTrip({ isProtected }));
    await moveApp('inactive');
    expect(!!screen.queryByTestId('overlay-cover')).toBe(
      isProtected && Platform.OS === 'ios'
    );
    await moveApp('active');
    expect(screen.queryByTestId('overlay-cover')).toBeNull();
  }
);
