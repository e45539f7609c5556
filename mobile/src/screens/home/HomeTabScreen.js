export function HomeTabScreen() {
  return null;
}
