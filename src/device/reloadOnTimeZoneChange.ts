import { reloadAppAsync } from 'expo';

import { clock } from './clock';
import { locale } from './locale';

/**
 * Hermes keeps the UTC offset that it read at launch, so after travel every `Date` would show the
 * old zone's time. Only a new runtime reads it again: https://github.com/facebook/hermes/issues/1751
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = locale.getTimeZone();
  clock.subscribe(() => {
    if (locale.getTimeZone() !== launchTimeZone) void reloadAppAsync('The time zone changed.');
  });
}
