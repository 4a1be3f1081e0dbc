import { darkTheme, lightTheme } from './themes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([lightTheme, darkTheme])('the $mode theme', ({ colors, tones }) => {
  test.each(Object.entries(tones))('keeps %s text at 4.5:1', (_name, { text, fill }) => {
    const grounds = [fill, colors.background, colors.surface];
    const ratios = grounds.map((ground) => getContrastRatio(text, ground));
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['buttonFill', 'dangerFill'])('keeps text on %s at 4.5:1', (name) => {
    expect(getContrastRatio(colors.onFill, colors[name])).toBeGreaterThanOrEqual(4.5);
  });
});
