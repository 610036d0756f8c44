/** React DOM's complaints about libraries that were written for phones. A phone logs none of them. */
const BROWSER_ONLY_WARNINGS = [
  // react-native-svg forwards native props to SVG elements.
  /non-boolean attribute.*collapsable/s,
  /Unknown event handler property.*on(StartShouldSetResponder|Responder|Press)/s,
  // TouchableWithoutFeedback of react-native-web.
  /^Accessing element\.ref was removed/,
  // A browser has no hardware back button.
  /^BackHandler is not supported on web/,
];

/** Each `console.error` covers the tab bar with an error notice, so only errors of the app may reach it. */
export function ignoreLibraryWarnings(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    const text = values.filter((value) => typeof value === 'string').join(' ');
    if (!BROWSER_ONLY_WARNINGS.some((pattern) => pattern.test(text))) logError(...values);
  };
}
