// SQL for use as `column = ANY (...)`. Unlike a join or IN, an array lets every branch of an OR use an index.
// `placeholder` is the parameter that holds the search text, such as `$1`.

export function buildMatchingUnitIds(placeholder) {
  return `ARRAY(SELECT id FROM units WHERE contains_search_text(label, ${placeholder}))`;
}

export function buildMatchingUserIds(placeholder) {
  return `ARRAY(SELECT id FROM users WHERE contains_search_text(name, ${placeholder}))`;
}
