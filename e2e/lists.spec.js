const fs = require('node:fs');
const { control, expect, row, rows, test, text, visit } = require('./support');

const stored = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('entry/'))
      .sort()
      .map((key) => JSON.parse(localStorage[key]).value),
  );

async function swipeLeft(page, target) {
  await target.scrollIntoViewIfNeeded();
  const { y, height } = await target.boundingBox();
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(130, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('check 2: fresh install, My lists is empty and both counts are 0', async ({ page }) => {
  await visit(page, '/lists');
  await expect(text(page, 'Mark sites from their page')).toBeVisible();
  await expect(control(page, 'tab', 'Visited 0')).toBeVisible();
  await expect(control(page, 'tab', 'Wish list 0')).toBeVisible();
});

test('check 3: a site marked visited shows its icon in the list, and the count reads 1/total', async ({
  page,
}) => {
  await visit(page, '/explore/by/stateParty/JO');
  await row(page, 326).click();
  await control(page, 'checkbox', 'Visited').click();
  await control(page, 'button', 'Back').click();
  await expect(row(page, 326).getByRole('checkbox')).toBeChecked();
  await page.reload();
  await control(page, 'tab', 'My lists').click();
  await expect(text(page, '1 / 1,273')).toBeVisible();
});

test('check 4: marking a wished site visited and answering Yes takes it off the wish list', async ({
  page,
}) => {
  await visit(page, '/explore/site/252');
  await control(page, 'checkbox', 'Wish list').click();
  await control(page, 'checkbox', 'Visited').click();
  await expect(control(page, 'button', 'Yes')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(control(page, 'checkbox', 'Wish list')).not.toBeChecked();
  expect(await stored(page)).toMatchObject([{ siteId: 252, list: 'visited' }]);
});

test('check 11: export, Clear all and import bring both entries back', async ({ page }) => {
  await visit(page, '/settings', {
    entries: [
      { siteId: 1187, visitDate: '1965', note: 'Très venteux 🌬', stateParties: ['NO'] },
      { siteId: 274, list: 'wish' },
    ],
  });
  const before = await stored(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    text(page, 'Export lists').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^heritage-lists-\d{4}-\d\d-\d\d\.json$/);
  await text(page, 'Clear all lists').click();
  await text(page, 'Clear all').click();
  await expect.poll(() => stored(page)).toEqual([]);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    text(page, 'Import lists').click(),
  ]);
  await chooser.setFiles({
    name: 'lists.txt',
    mimeType: 'text/plain',
    buffer: fs.readFileSync(await download.path()),
  });
  await expect(text(page, 'Entries: 2 added, 0 updated, 0 unchanged.')).toBeVisible();
  expect(await stored(page)).toEqual(before);
});

test('a swipe removes an entry without opening it, and Undo restores it whole', async ({
  page,
}) => {
  await visit(page, '/lists', {
    entries: [{ siteId: 252, visitDate: '2019-05-14', note: 'Sunrise' }, { siteId: 326 }],
  });
  const before = await stored(page);
  await swipeLeft(page, row(page, 252));
  await expect(rows(page)).toHaveCount(1);
  await expect(control(page, 'heading', 'My lists')).toBeVisible();
  await control(page, 'button', 'Undo').click();
  await expect.poll(() => stored(page)).toEqual(before);
  await expect.poll(async () => (await row(page, 252).boundingBox()).x).toBe(16);
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a day and a note are kept as typed', async ({ page }) => {
      await visit(page, '/lists/site/252/entry/visited', { entries: [{ siteId: 252 }] });
      await control(page, 'radio', 'Day').click();
      await page.locator('input[type=date]').fill('2999-01-01');
      await expect(text(page, 'The visit date cannot be in the future.')).toBeVisible();
      await page.locator('input[type=date]').fill('1965-06-15');
      await page.getByLabel('Note').pressSequentially('<b>Dawn</b> {{x}}');
      await page.reload();
      await control(page, 'button', 'Done').click();
      await expect(row(page, 252)).toContainText('15 June 1965');
      await expect(row(page, 252)).toContainText('<b>Dawn</b> {{x}}');
    });
  });
}

test('with every site on both lists and full notes, My lists opens and scrolls to its end', async ({
  page,
}) => {
  const entries = require('../data/sites.json').flatMap(({ id }) =>
    ['visited', 'wish'].map((list) => ({ siteId: id, list, note: 'n'.repeat(500) })),
  );
  await visit(page, '/lists', { entries });
  await expect(text(page, '1,273 / 1,273')).toBeVisible();
  await control(page, 'tab', 'Wish list 1,276').click();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400000);
    await expect(rows(page).filter({ hasText: 'Zimbabwe' }).first()).toBeAttached({ timeout: 500 });
  }).toPass();
  expect(await rows(page).count()).toBeLessThan(30);
});

test('the browser’s Back button takes a dialog away with its screen', async ({ page }) => {
  await visit(page, '/explore/by/stateParty/IT');
  await control(page, 'tab', 'Settings').click();
  await text(page, 'Clear all lists').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});
