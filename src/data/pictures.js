/** The bundled photo or locator map of a site. */
export const pictureOf = (siteId) => require('../generated/pictureFiles')[siteId]();
