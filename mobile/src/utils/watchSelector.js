/** Calls `onChange(value)` each time the selected value changes. Returns the function that unsubscribes. */
export function watchSelector(store, selectValue, onChange) {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange(value);
    }
  });
}
