// Codes that GeoNames keeps apart and that UNESCO lists under a state party. This follows the
// List's filing, and says nothing about sovereignty.
const FILED_UNDER = {
  AU: ['CC', 'CX', 'NF'],
  CN: ['HK', 'MO'],
  DK: ['FO', 'GL'],
  FI: ['AX'],
  FR: ['BL', 'GF', 'GP', 'MF', 'MQ', 'NC', 'PF', 'PM', 'RE', 'TF', 'WF', 'YT'],
  GB: ['AI', 'BM', 'FK', 'GG', 'GI', 'GS', 'IM', 'JE', 'KY', 'MS', 'PN', 'SH', 'TC', 'VG'],
  NL: ['AW', 'BQ', 'CW', 'SX'],
  NO: ['SJ'],
  NZ: ['CK', 'NU', 'TK'],
  RS: ['XK'],
  US: ['AS', 'GU', 'MP', 'PR', 'VI'],
};

// Borders that a traveller cannot cross for a night's sleep.
const CLOSED_BORDERS = new Set(
  [
    'AF-CN AF-PK AM-AZ AM-TR AZ-GE AZ-IR AZ-RU BD-MM BY-UA CN-IN CN-KP DZ-MA ER-ET',
    'FI-RU IL-LB IL-SY IN-PK KP-KR KP-RU LB-PS PS-SY RU-UA EG-PS',
  ].flatMap((line) => line.split(' ')),
);

const belongsTo = (country, stateParty) =>
  country === stateParty || (FILED_UNDER[stateParty] ?? []).includes(country);

const isClosedBorder = (one, other) => CLOSED_BORDERS.has([one, other].sort().join('-'));

module.exports = { belongsTo, isClosedBorder };
