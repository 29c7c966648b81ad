/**
 * The list's browser build passes the phone's keyboard props to a `div`. React logs an error for
 * each, and the preview shows it in an overlay that covers the tab bar.
 */
export function silenceListWarning(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!values.some((value) => value === 'keyboardShouldPersistTaps' || value === 'keyboardDismissMode'))
      logError(...values);
  };
}
