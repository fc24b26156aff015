import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getPendingResultAsync } from 'expo-image-picker';

import { photoFiles } from '@/shared/photos';
import { editor, stored } from '@testing/accommodationEditor';
import { eraseFiles } from '@testing/files';
import { fakeImage, pickerResult, pickNext } from '@testing/images';
import { anAccommodation, anExpense, aPhoto, aTrip } from '@testing/records';
import { goTo, renderApp, restartApp } from '@testing/renderApp';
import { press } from '@testing/user';

const withPhoto = [
  aTrip(),
  aTrip({ id: 'other', title: 'Alps' }),
  anAccommodation({ price: 20, coverPhotoId: 'photo' }),
  aPhoto({ caption: 'Sunset', order: 0, width: 40, height: 30 }),
];

const showsPhotos = (count) =>
  waitFor(() => {
    expect(editor.query('photos-progress')).toBeNull();
    expect(editor.all('photos-photo')).toHaveLength(count);
  });

async function addFromGallery(files) {
  pickNext(files);
  await editor.press('photos-add', 'photos-gallery');
}

const openPhoto = (index) => fireEvent.press(editor.all('photos-photo')[index]);

beforeEach(async () => {
  eraseFiles();
  await photoFiles.writeBytes('photo', fakeImage());
});

test('of 25 picked at once, 24 are added and the one that is no image is named', async () => {
  await editor.edit([aTrip(), anAccommodation()]);
  const files = Array.from({ length: 25 }, (_, at) => ({ name: `${at}.jpg` }));
  files[7] = { name: 'notes.jpg', bytes: Uint8Array.of(1, 2, 3) };
  await addFromGallery(files);
  await waitFor(
    () => {
      expect(editor.query('photos-problems')).toHaveTextContent(
        /“notes.jpg” is not a readable image/
      );
      expect(editor.query('photos-progress')).toBeNull();
    },
    { timeout: 20_000 }
  );
  await editor.save();
  expect(await stored('photo')).toHaveLength(24);
});

test('adding and removing photos, then Cancel, leaves record and files as before', async () => {
  await editor.edit(withPhoto);
  const before = await stored('accommodation');
  await addFromGallery([{ name: 'a.jpg' }, { name: 'b.jpg' }]);
  await showsPhotos(3);
  await openPhoto(0);
  await editor.press('photos-remove');
  await press('header-close');
  await editor.press('discard-confirm');
  await editor.closes();
  await waitFor(async () => expect(await photoFiles.ids()).toEqual(['photo']));
  expect(await stored('accommodation')).toEqual(before);
  expect(await stored('photo')).toMatchObject([{ id: 'photo' }]);
});

test('a photo from the camera gets a caption and becomes the cover', async () => {
  await editor.edit(withPhoto);
  await editor.press('photos-add', 'photos-camera');
  await press('camera-shutter');
  await showsPhotos(2);
  await openPhoto(1);
  await editor.fill({ 'photos-caption': 'Our pitch' });
  await editor.press('photos-cover', 'photos-done');
  await editor.save();
  const photos = [...(await stored('photo'))].sort((a, b) => a.order - b.order);
  expect(photos.map(({ caption }) => caption)).toEqual(['Our pitch', 'Sunset']);
  expect(await stored('accommodation')).toMatchObject([
    { coverPhotoId: photos[0].id },
  ]);
});

test('a refused camera is explained, with a way to the settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  await editor.edit(withPhoto);
  await editor.press('photos-add', 'photos-camera');
  expect(await screen.findByTestId('camera-denied')).toHaveTextContent(
    /Open settings/
  );
  expect(screen.queryByTestId('camera-shutter')).toBeNull();
});

test('photos picked while Android ended the app arrive in the editor that asked, and no other', async () => {
  await editor.edit(withPhoto);
  await addFromGallery([]);
  await restartApp();
  getPendingResultAsync.mockResolvedValueOnce(
    pickerResult([{ name: 'a.jpg' }])
  );

  await goTo('AccommodationEditor', { tripId: 'other' });
  await screen.findByTestId('accommodation-editor-name');
  await showsPhotos(0);
  await goTo('AccommodationEditor', {
    tripId: 'trip',
    accommodationId: 'accommodation',
  });
  await showsPhotos(2);
});

test('changing the kind and the note leaves dates, price and photos unchanged', async () => {
  await editor.edit(withPhoto);
  const [{ rev, updatedAt, ...before }] = await stored('accommodation');
  const photos = await stored('photo');
  await editor.press('kind-hotel', 'review');
  await editor.fill({ notes: 'Quiet' });
  await editor.save();
  expect(await stored('accommodation')).toMatchObject([
    { ...before, kind: 'hotel', notes: 'Quiet' },
  ]);
  expect(await stored('photo')).toEqual(photos);
});

test('moving to another trip takes photos and payments along under new ids', async () => {
  await editor.edit([
    ...withPhoto,
    anExpense({ accommodationId: 'accommodation' }),
  ]);
  await editor.press('trip', 'trip-option-other');
  await editor.save();
  const [moved, ...left] = await stored('accommodation');
  const { id, coverPhotoId } = moved;
  expect([left, moved.tripId]).toEqual([[], 'other']);
  const [expense] = await stored('expense');
  expect(await stored('expense')).toMatchObject([
    { tripId: 'other', accommodationId: id, amount: 60 },
  ]);
  expect(await stored('photo')).toMatchObject([
    { id: coverPhotoId, tripId: 'other', ownerId: id, caption: 'Sunset' },
  ]);
  for (const newId of [id, coverPhotoId, expense.id]) {
    expect(['accommodation', 'photo', 'expense']).not.toContain(newId);
  }
  await waitFor(async () =>
    expect(await photoFiles.ids()).toEqual([coverPhotoId])
  );
});

test('a move that would lose a photo which has not arrived yet is refused', async () => {
  await photoFiles.remove(['photo']);
  await editor.edit(withPhoto);
  await editor.press('trip', 'trip-option-other', 'save');
  await screen.findByText(/Not moved/);
  expect(await stored('photo')).toMatchObject([
    { id: 'photo', tripId: 'trip' },
  ]);
});

test('the viewer opens on the chosen photo, and turns with its buttons', async () => {
  await editor.edit([...withPhoto, aPhoto({ id: 'second', order: 1 })]);
  await openPhoto(1);
  await editor.press('photos-view');
  expect(screen.getByTestId('photo-viewer-next')).toBeDisabled();
  await press('photo-viewer-previous');
  await waitFor(() =>
    expect(screen.getByTestId('photo-viewer')).toHaveTextContent(
      /Photo 1 of 2.*Sunset/
    )
  );
});

test('the page under the editor follows a move, and Back then leaves it', async () => {
  await renderApp(withPhoto);
  await goTo('AccommodationDetail', {
    tripId: 'trip',
    accommodationId: 'accommodation',
  });
  await press('accommodation-detail-edit');
  await editor.press('trip', 'trip-option-other');
  await editor.save();
  expect(
    await screen.findByTestId('accommodation-detail-trip')
  ).toHaveTextContent(/Alps/);
  await press('header-back');
  expect(await screen.findByTestId('dashboard')).toBeOnTheScreen();
});
