export function PollsScreen() {
  return null;
}
