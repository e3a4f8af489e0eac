const { colors, typeColors } = require('../../src/theme/colors');

/** The theme's colours for the map of one type of site. */
const mapPalette = (type) => ({
  sea: colors.sea,
  land: colors.land,
  border: colors.coast,
  ring: colors.surface,
  home: typeColors[type].land,
  dot: typeColors[type].ink,
});

module.exports = { mapPalette };
