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

function getMinContrastRatio(color, backgrounds) {
  return Math.min(...backgrounds.map((background) => getContrastRatio(color, background)));
}

describe.each([lightTheme, darkTheme])('the $mode theme', ({ colors, tones, gradients }) => {
  test.each(Object.entries(tones))('keeps %s text at 4.5:1', (_name, { text, fill }) => {
    const backgrounds = [fill, colors.background, colors.surface];
    expect(getMinContrastRatio(text, backgrounds)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['text', 'textMuted'])('keeps %s at 4.5:1 on every background', (name) => {
    const backgrounds = [
      colors.background,
      colors.surface,
      colors.mutedFill,
      ...Object.values(tones).map(({ fill }) => fill),
      ...Object.values(gradients).flat(),
    ];
    expect(getMinContrastRatio(colors[name], backgrounds)).toBeGreaterThanOrEqual(4.5);
  });

  test('keeps brand text at 4.5:1 on the gradients', () => {
    const backgrounds = Object.values(gradients).flat();
    expect(getMinContrastRatio(tones.brand.text, backgrounds)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['buttonFill', 'dangerFill'])('keeps text on %s at 4.5:1', (name) => {
    expect(getContrastRatio(colors.onFill, colors[name])).toBeGreaterThanOrEqual(4.5);
  });
});
