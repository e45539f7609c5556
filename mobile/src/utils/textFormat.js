/** Joins the parts that are present with a middle dot: `Guest · 6:00 PM`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** `1 spot`, `2 spots` */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
