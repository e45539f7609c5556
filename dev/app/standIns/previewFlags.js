/** A flag in the preview's URL, such as `?cameraDenied`, puts a stand-in into another state. */
export function hasPreviewFlag(name) {
  return new URLSearchParams(location.search).has(name);
}
