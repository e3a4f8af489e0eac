/** With decimal points in every language, so that any map app accepts it when pasted. */
export const coordinatesText = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
