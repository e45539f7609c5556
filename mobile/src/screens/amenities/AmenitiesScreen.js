export function AmenitiesScreen() {
  return null;
}
