import type { Page } from '@playwright/test';

import { receive, shareTrip, test } from './support/secondDevice.ts';
import { expect, records, seed, shown } from './support/test.ts';

const { aStage, aTrip, anExpense } = records;

async function openSharedStage(owner: Page, member: Page) {
  await seed(owner, [aTrip(), aStage()]);
  await shareTrip(owner, member);
  await owner.goto('/trip/trip/stage/stage');
}

async function saveStageNotes(page: Page, notes: string) {
  await page.goto('/trip/trip/stage/stage');
  await shown(page, 'stage-editor-notes').fill(notes);
  await shown(page, 'stage-editor-save').click();
}

test('acceptance 9: a place added by the member who entered the code appears for the owner', async ({
  page,
  other,
}) => {
  await seed(page, [aTrip()]);
  await shareTrip(page, other);
  await expect(shown(page, 'share-member')).toHaveCount(2);
  await page.goto('/trip/trip?section=stages');

  await other.goto('/trip/trip/place');
  await shown(other, 'place-editor-title').fill('Waterfall');
  await shown(other, 'place-editor-position').fill('60.39, 5.32');
  await shown(other, 'place-editor-save').click();

  // The owner does nothing: the periodic sync brings it into the open view.
  await expect(
    page.getByText('Waterfall').filter({ visible: true })
  ).toBeVisible({ timeout: 60_000 });
});

test('acceptance 10: an expense edited offline is kept under the badge, and syncs when the network returns', async ({
  page,
  other,
}) => {
  await seed(page, [aTrip(), anExpense()]);
  await shareTrip(page, other);
  await other.goto('/trip/trip?section=expenses');
  await page.goto('/trip/trip?section=expenses');
  await expect(shown(page, 'trip-expenses-row')).toBeVisible();

  await page.context().setOffline(true);
  await shown(page, 'trip-expenses-row').click();
  await shown(page, 'expense-editor-amount').fill('72.50');
  await shown(page, 'expense-editor-save').click();
  await expect(shown(page, 'trip-expenses-row')).toContainText('72.50');
  await expect(shown(page, 'shell-offline')).toContainText('Working offline');
  await expect(shown(other, 'trip-expenses-row')).toContainText('60.00');

  await page.context().setOffline(false);
  await expect(shown(page, 'shell-offline')).toHaveCount(0);
  await receive(other, '72.5');
  await expect(shown(other, 'trip-expenses-row')).toContainText('72.50');
});

test('acceptance 11: a stage form keeps its text when a change arrives, and the notice follows Save', async ({
  page,
  other,
}) => {
  await openSharedStage(page, other);
  await shown(page, 'stage-editor-notes').fill('Typed here');

  await Promise.all([
    receive(page, 'Saved there'),
    saveStageNotes(other, 'Saved there'),
  ]);
  await expect(shown(page, 'stage-editor-notes')).toHaveValue('Typed here');
  await expect(shown(page, 'shell-newer-version')).toHaveCount(0);

  await shown(page, 'stage-editor-save').click();
  await expect(shown(page, 'shell-newer-version')).toContainText(
    'Newer version available'
  );
  await shown(page, 'shell-newer-version-action').click();
  await expect(shown(page, 'other-versions-current')).toContainText(
    'Typed here'
  );
  await expect(shown(page, 'other-versions-other')).toContainText(
    'Saved there'
  );
  await shown(page, 'other-versions-restore').click();
  await expect(shown(page, 'other-versions-none')).toBeVisible();
  await page.goto('/trip/trip/stage/stage');
  await expect(shown(page, 'stage-editor-notes')).toHaveValue('Saved there');
});

test('a form that is closed untouched after a change arrived pushes nothing', async ({
  page,
  other,
}) => {
  await openSharedStage(page, other);
  await expect(shown(page, 'stage-editor-notes')).toBeVisible();
  const pushes: string[] = [];
  page.on(
    'request',
    (request) => request.method() === 'POST' && pushes.push(request.url())
  );

  await Promise.all([
    receive(page, 'Saved there'),
    saveStageNotes(other, 'Saved there'),
  ]);
  await expect(shown(page, 'stage-editor-notes')).toHaveValue('Saved there');
  await page
    .getByRole('button', { name: /^(Cancel|Close)$/ })
    .filter({ visible: true })
    .click();
  await expect(shown(page, 'stage-editor-notes')).toHaveCount(0);
  await receive(page, '"changes":[]');
  expect(pushes).toEqual([]);
  await expect(shown(page, 'shell-newer-version')).toHaveCount(0);
});

test('a revoked member’s old code is not valid, and their copy can become their own', async ({
  page,
  other,
}) => {
  await seed(page, [aTrip()]);
  const code = await shareTrip(page, other);
  await shown(other, 'trip-detail-menu').click();
  await expect(shown(other, 'trip-detail-leave')).toBeVisible();
  await expect(shown(other, 'trip-detail-delete')).toHaveCount(0);

  await shown(page, 'share-revoke').click();
  await shown(page, 'share-revoke-question-confirm').click();
  await expect(shown(page, 'share-member')).toHaveCount(1);
  await expect(shown(page, 'share-code')).toHaveCount(0);

  await other.goto('/join');
  await shown(other, 'join-code').fill(code);
  await shown(other, 'join-submit').click();
  await expect(shown(other, 'join-code-error')).toContainText('Code not valid');

  await other.goto('/trip/trip/share');
  await shown(other, 'share-copy-as-own').click();
  await shown(other, 'trip-detail-menu').click();
  await expect(shown(other, 'trip-detail-delete')).toBeVisible();
});

test('linked devices hold all trips and photos, and one that is unlinked is asked to rejoin', async ({
  page,
  other,
}) => {
  await seed(page, [
    aTrip({ coverPhotoId: 'photo' }),
    records.aPhoto({ ownerType: 'trip', ownerId: 'trip' }),
  ]);
  await seed(other, [aTrip({ id: 'alps', title: 'Alps' })]);
  await page.goto('/settings');
  await shown(page, 'settings-sync-switch').click();
  await shown(page, 'settings-sync').click();
  await shown(page, 'device-sync-show-code').click();
  const code = await shown(page, 'device-sync-code').innerText();

  await other.goto('/settings/sync');
  await shown(other, 'device-sync-enter-code').click();
  await shown(other, 'device-sync-link-code').fill(code);
  await shown(other, 'device-sync-link-submit').click();
  await expect(shown(other, 'device-sync-device')).toHaveCount(2);
  for (const device of [other, page]) {
    await device.goto('/trips');
    await expect(shown(device, 'trips-list-card')).toHaveCount(2);
    await expect(
      shown(device, 'trips-list-card').locator('img[src^="blob:"]').first()
    ).toBeVisible();
  }

  await page.goto('/settings/sync');
  await shown(page, 'device-sync-unlink').click();
  await shown(page, 'device-sync-unlinking-confirm').click();
  await expect(shown(page, 'device-sync-device')).toHaveCount(1);
  await other.reload();
  await expect(shown(other, 'trips-list-card')).toHaveCount(2);
  await shown(other, 'shell-rejoin-action').click();
  await shown(other, 'device-sync-anew').click();
  await expect(shown(other, 'device-sync-rejoin')).toHaveCount(0);
  await expect(shown(other, 'device-sync-device')).toHaveCount(1);
});
