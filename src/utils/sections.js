/** One flat list from sorted rows, with a `{ heading }` item wherever `headingOf` changes. */
export function withHeadings(rows, headingOf) {
  const items = [];
  let current;
  for (const row of rows) {
    const heading = headingOf(row);
    if (heading && heading !== current) items.push({ key: `heading/${row.key}`, heading });
    current = heading;
    items.push(row);
  }
  return items;
}
