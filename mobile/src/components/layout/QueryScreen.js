import { MissingDataState } from '../states/QueryContent';
import { Screen } from './Screen';

/** For a screen that needs its data to draw its frame: `children(data)` returns the whole screen. */
export function QueryScreen({ title, query, children }) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <MissingDataState query={query} />
    </Screen>
  );
}
