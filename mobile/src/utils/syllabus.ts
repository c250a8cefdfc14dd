/** A bullet or a number such as "3." or "3)", as it comes with a pasted list. */
const listMarkerPattern = /^(?:[-–•*·]|\d{1,3}[.)])\s+/;

/** Returns one title for each line of `text` that is not blank, without its list marker. */
export function parseTopicTitles(text: string): string[] {
  return text
    .split(/[\r\n\u2028]/)
    .map((line) => line.trim().replace(listMarkerPattern, ''))
    .filter((title) => title !== '');
}

/** Returns `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}
