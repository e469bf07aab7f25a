import { colors, gradients, tones } from '.';

const MINIMUM_TEXT_CONTRAST = 4.5;
const MINIMUM_ICON_CONTRAST = 3;
const WHITE = [255, 255, 255];

/** Returns the RGB channels of a "#rrggbb" or "rgba()" `color` drawn over `backdrop`. */
function compositeColor(color: string, backdrop = WHITE) {
  const values = color.startsWith('#')
    ? color.match(/\w\w/g)!.map((digits) => parseInt(digits, 16))
    : color.match(/[\d.]+/g)!.map(Number);
  const alpha = values[3] ?? 1;
  return backdrop.map((channel, index) => values[index]! * alpha + channel * (1 - alpha));
}

function getLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio. `layers` are ordered from bottom to top, and lie on white. */
function getContrast(foreground: string, ...layers: string[]) {
  const background = layers.reduce((backdrop, layer) => compositeColor(layer, backdrop), WHITE);
  const luminances = [background, compositeColor(foreground, background)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula matches the WCAG ratios of black and of #777777 on white', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(getContrast('#777777', '#ffffff')).toBeCloseTo(4.48);
});

// Luminance is convex in each channel, so no point of a gradient is lighter than its lightest stop.
describe.each(Object.values(gradients).flat())('on the gradient stop %s', (stop) => {
  test('white text has a contrast of 4.5', () => {
    expect(getContrast(colors.textInverse, stop)).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
  });

  test('the icon of a translucent button has a contrast of 3', () => {
    const contrast = getContrast(colors.textInverse, stop, colors.highlight);

    expect(contrast).toBeGreaterThanOrEqual(MINIMUM_ICON_CONTRAST);
  });

  test('the icon of a pressed translucent button has a contrast of 3', () => {
    const contrast = getContrast(colors.textInverse, stop, colors.highlightPressed);

    expect(contrast).toBeGreaterThanOrEqual(MINIMUM_ICON_CONTRAST);
  });
});

test('white text on the scrim has a contrast of 4.5 over a white photo', () => {
  const contrast = getContrast(colors.textInverse, '#ffffff', colors.scrim);

  expect(contrast).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
});

test.each(Object.entries(tones))('the %s tone has a contrast of 4.5', (_name, tone) => {
  const contrast = getContrast(tone.foreground, tone.background);

  expect(contrast).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
});
