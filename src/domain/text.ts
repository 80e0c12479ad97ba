/** Counts as the server does: an emoji is one code point but two UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return countCodePoints(text) <= maxLength
    ? text
    : `${Array.from(text)
        .slice(0, maxLength - 1)
        .join('')}…`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Whether text contains every word of the query, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const foldText = (value: string): string =>
    value
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase();
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldText(text).includes(word));
}

/** Splits a public id or tag code in two, and a chip number into groups of three. */
export function groupCharacters(code: string): string {
  const groupSize = code.length % 3 === 0 ? 3 : Math.ceil(code.length / 2);
  return code.replace(new RegExp(`.{${groupSize}}(?!$)`, 'g'), '$& ');
}

/** A name that every file system accepts, and that needs no escaping in a file URI. */
export function buildFileName(title: string, extension: string): string {
  const baseName = Array.from(title.replace(/[^\p{L}\p{N}]+/gu, ' ').trim())
    .slice(0, 50)
    .join('');
  return `${baseName.replaceAll(' ', '-') || 'pawhail'}${extension}`;
}
