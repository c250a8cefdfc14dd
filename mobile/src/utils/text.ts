type OptionalText = string | false | null | undefined;

/** "1 student" or "3 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** "Algebra, Physics and German". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join(' · ');
}

export function joinClassNames(...classNames: OptionalText[]): string {
  return classNames.filter(Boolean).join(' ');
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function getFirstName(fullName: string): string {
  return splitWords(fullName)[0] ?? '';
}

/** Returns the first characters of the first and last words, keeping surrogate pairs whole. */
export function getInitials(fullName: string): string {
  return splitWords(fullName)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .replace(/ə/g, 'e');
}

/** Reports whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return splitWords(normalizeForSearch(query)).every((word) => normalizedText.includes(word));
}
