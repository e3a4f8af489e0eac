import { bookableParty, isBookable } from '../utils/stay';

const SEARCH_PAGE = 'https://www.booking.com/searchresults.html';
const PARTNER_LANGUAGES = { en: 'en-gb', fr: 'fr', es: 'es' };

// Plain decimals: a number close to zero would otherwise be written as 1e-7.
const degrees = (value) => String(Number(value.toFixed(6)));

function partyParameters(asked) {
  if (Object.values(asked).every((value) => value === undefined)) return [];
  const { adults, childAges, rooms } = bookableParty(asked);
  return [
    ['group_adults', adults],
    ['no_rooms', rooms],
    ['group_children', childAges.length],
    ...childAges.map((age) => ['age', age]),
  ];
}

/** Booking.com's search around a point. Dates that cannot be booked, such as past ones, are left out. */
export function buildHotelUrl({
  lat,
  lon,
  label,
  language,
  checkIn,
  checkOut,
  adults,
  childAges,
  rooms,
}) {
  const parameters = [
    ['ss', label],
    ['dest_type', 'latlong'],
    ['latitude', degrees(lat)],
    ['longitude', degrees(lon)],
    ['order', 'distance_from_search'],
    ['lang', PARTNER_LANGUAGES[language] ?? PARTNER_LANGUAGES.en],
    ...(isBookable({ checkIn, checkOut })
      ? [
          ['checkin', checkIn],
          ['checkout', checkOut],
        ]
      : []),
    ...partyParameters({ adults, childAges, rooms }),
  ];
  return `${SEARCH_PAGE}?${new URLSearchParams(parameters.map(([name, value]) => [name, String(value)]))}`;
}
