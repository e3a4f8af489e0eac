const { covers, kmBetween, loadLands, within } = require('./atlas');

// Harbours, reefs and islets miss the atlas's coastline by about this much.
const OFFSHORE_KM = 60;

function isAtHome(point, countries) {
  const lands = within(loadLands('10m'), point, OFFSHORE_KM);
  const own = lands.filter((land) => countries.includes(land.country));
  if (own.some((land) => covers(land, point))) return true;
  if (lands.some((land) => covers(land, point))) return false;
  return own.some(({ geometry }) =>
    geometry.coordinates[0].some((corner) => kmBetween(corner, point) <= OFFSHORE_KM),
  );
}

/** A site's countries, or none when a `[lon, lat]` point lies on disputed or overseas land. */
const countriesToColour = (countries, points) =>
  points.every((point) => isAtHome(point, countries)) ? countries : [];

module.exports = { countriesToColour };
