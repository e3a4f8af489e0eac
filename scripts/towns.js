const { readTables, writeTables } = require('./tables/store');
const { resolveTowns } = require('./towns/resolve');

const { towns, locationTowns } = resolveTowns(readTables());
writeTables({ towns, locationTowns });

const remote = locationTowns.filter((row) => row.townId === null).length;
console.log(`${towns.length} towns for ${locationTowns.length} locations; ${remote} are remote.`);
