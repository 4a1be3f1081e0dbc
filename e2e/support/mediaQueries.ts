/**
 * Runs in the page. Chromium drops a media query's change event when `matches` is read before the
 * event is dispatched, and react-native-web reads it on every render. Caching `matches` between
 * events makes each emulated colour scheme change reach the app.
 */
export function cacheMediaQueryResults(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const queryList = matchMedia(query);
    let { matches } = queryList;
    queryList.addEventListener('change', (event) => (matches = event.matches));
    return Object.defineProperty(queryList, 'matches', { get: () => matches });
  };
}
