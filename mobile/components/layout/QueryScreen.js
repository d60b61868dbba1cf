// Defers a screen that needs its data before it can render, such as an edit form.
import { Screen } from './Screen.js';
import { QueryContent } from './ScrollContent.js';

/** `children` is a function of the query's data, and returns the whole screen. */
export function QueryScreen({ title, query, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query} />
    </Screen>
  );
}
