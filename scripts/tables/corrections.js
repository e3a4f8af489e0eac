/** The sites as the app shows them: each row of the corrections table laid over its site. */
function correctedSites({ sites, corrections }) {
  const bySite = new Map(corrections.map((correction) => [correction.siteId, correction]));
  return sites.map((site) => {
    const correction = bySite.get(site.id) ?? {};
    return {
      ...site,
      names: { ...site.names, ...correction.names },
      region: correction.region ?? site.region,
      mainLocationId: correction.mainLocationId ?? site.mainLocationId,
    };
  });
}

module.exports = { correctedSites };
