import { fireEvent } from '@testing-library/react-native';
import {
  anEntry,
  launch,
  openTab,
  restart,
  row,
  screen,
  shownSiteIds,
  storage,
  storedEntries,
  tap,
  tapRole,
  tick,
  type,
  wait,
} from '../support/app';

const VISITS = [
  anEntry(81, { visitDate: '1998' }),
  anEntry(252, { visitDate: '2019-05-14', note: 'Sunrise' }),
  anEntry(1187, { visitDate: '2019-08', stateParties: ['FI'] }),
  anEntry(786),
];
const headings = () =>
  screen
    .getAllByRole('heading')
    .map((heading) => heading.props.children)
    .slice(1)
    .sort();
const bySite = (entries) => [...entries].sort((a, b) => a.siteId - b.siteId);

async function openLists(entries) {
  await launch({ entries });
  await openTab('My lists');
}

test('the empty state leads to Explore', async () => {
  await openLists([]);
  await tap('Explore sites');
  expect(screen.getByText('By criteria')).toBeOnTheScreen();
});

test('visits sort by date under years, by name or by country, and the order is remembered', async () => {
  await openLists(VISITS);
  expect(shownSiteIds()).toEqual([1187, 252, 81, 786]);
  expect(headings()).toEqual(['1998', '2019', 'No date']);
  expect(row(252).getByText('India · 14 May 2019')).toBeOnTheScreen();
  await tap('Visit date');
  expect(shownSiteIds()).toEqual([81, 786, 1187, 252]);
  await tap('Name');
  await restart();
  await openTab('My lists');
  expect(headings()).toEqual(['Austria', 'Finland', 'France', 'India']);
});

test('the wish list groups by country', async () => {
  await openLists([81, 274, 1337].map((siteId) => anEntry(siteId, { list: 'wish' })));
  await openTab('Wish list 3');
  expect(headings()).toEqual(['France', 'Peru']);
  expect(shownSiteIds()).toEqual([81, 1337, 274]);
});

test('a long list can be filtered by name, country or note', async () => {
  await openLists([...VISITS, ...[1, 76, 86, 148, 274].map((siteId) => anEntry(siteId))]);
  for (const [query, ids] of [
    ['galapagos', [1]],
    ['peru', [274]],
    ['sunrise', [252]],
    ['zzz', []],
  ]) {
    await type('Filter this list', query);
    expect(shownSiteIds()).toEqual(ids);
  }
  await tap('Clear filter');
  expect(shownSiteIds()).toHaveLength(9);
});

test('progress puts nearly complete countries first, and each line opens its sites', async () => {
  await openLists(VISITS);
  await tap('Progress by country, type and criterion');
  expect(screen.getAllByText(/sites? · \d visited/)[0]).toHaveTextContent('2 sites · 1 visited');
  await openTab('Type');
  await tap('Cultural');
  expect(screen.getByText('4 of 11 visited')).toBeOnTheScreen();
  await tapRole('checkbox', 'Not yet visited');
  expect(shownSiteIds()).toHaveLength(7);
});

test('delisted and unknown sites stay listed and removable, and are not counted', async () => {
  await openLists([anEntry(252), anEntry(1156), anEntry(99999, { note: 'Old note' })]);
  expect(screen.getByText('1 / 15')).toBeOnTheScreen();
  expect(shownSiteIds()).toEqual([1156, 252, 99999]);
  expect(row(99999).getByText('Site no longer in dataset')).toBeOnTheScreen();
  await tapRole('button', /^Remove: Site no longer/);
  expect(storedEntries()).toHaveLength(2);
});

test('three quick removals can all be undone, with their dates, notes and countries', async () => {
  await openLists(VISITS);
  await tick(252);
  await wait(2000);
  fireEvent(screen.getByTestId('swipe-visited/1187'), 'swipeableWillOpen');
  await wait(2000);
  await tick(81);
  expect(storedEntries()).toHaveLength(1);
  await wait(4000);
  expect(screen.getByText('3 entries removed')).toBeOnTheScreen();
  await tap('Undo');
  expect(bySite(storedEntries())).toEqual(bySite(VISITS));
});

test('the undo offer ends after 5 seconds', async () => {
  await openLists(VISITS);
  await tick(252);
  await wait(4800);
  expect(screen.getByText('Removed: Taj Mahal')).toBeOnTheScreen();
  await wait(200);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('lists that cannot be read do not look empty, cannot be exported, and load on a retry', async () => {
  storage.intercept = () => Promise.reject(new Error('Locked'));
  await openLists(VISITS);
  expect(screen.queryByText('Mark sites from their page')).toBeNull();
  await openTab('Settings');
  expect(screen.getByRole('button', { name: 'Export lists' })).toBeDisabled();
  await openTab('My lists');
  storage.intercept = () => {};
  await tap('Try again');
  expect(shownSiteIds()).toHaveLength(4);
});

test('an unreadable entry is reported while the others show', async () => {
  storage.rows.set('entry/visited/1', '{');
  await openLists(VISITS);
  expect(screen.getByText(/1 saved entry could not be read/)).toBeOnTheScreen();
  expect(shownSiteIds()).toHaveLength(4);
});
