import { render } from '@testing-library/react-native';

import { DESTINATION_ART } from './destinationArt';
import { DestinationScene } from './DestinationScene';

// react-native-svg logs a colour or a transform that it cannot parse, and draws without it.
test.each(Object.keys(DESTINATION_ART))('react-native-svg parses all of %s', (destination) => {
  const spies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  render(<DestinationScene destination={destination} />);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
