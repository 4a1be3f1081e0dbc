import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DECORATION_ART } from '../decorations/decorationArt';
import { PetScene } from './PetScene';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

test('keeps its children accessible', () => {
  render(
    <PetScene timeOfDay="day">
      <Text>Good morning</Text>
    </PetScene>,
  );
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});

// react-native-svg logs a colour or a transform that it cannot parse, and draws without it.
test('shades every decoration at night with colours that react-native-svg accepts', () => {
  const warn = jest.spyOn(console, 'warn');
  render(<PetScene timeOfDay="night" decorations={Object.keys(DECORATION_ART)} />);
  expect(warn).not.toHaveBeenCalled();
});
