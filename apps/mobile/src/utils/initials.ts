/** The first letters of a name's first and last words: "Núria A." gives "NA". */
export function initialsOf(name: string): string {
  const words = name.normalize().trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  // Destructuring takes a whole code point, so an emoji is not cut in half.
  return ends.map(([first = ''] = '') => first.toUpperCase()).join('');
}
