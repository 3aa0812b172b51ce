import { SKY_GRADIENTS } from './colors';
import { calculateContrast, MIN_TEXT_CONTRAST } from './contrast';
import { getWidgetColors } from './widget-colors';

function getMinContrast(colors, textColorNames) {
  const backgrounds = [colors.backgroundTop, colors.backgroundBottom];
  return Math.min(
    ...textColorNames.flatMap((name) =>
      backgrounds.map((background) => calculateContrast(colors[name], background)),
    ),
  );
}

describe.each(['light', 'dark'])('text contrast in %s mode', (colorScheme) => {
  it.each(Object.keys(SKY_GRADIENTS))('is sufficient on the %s sky', (periodName) => {
    const colors = getWidgetColors({ kind: 'nextPrayer', periodName }, colorScheme);

    expect(getMinContrast(colors, ['text'])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['prayerTimes', 'remembrance'])('is sufficient in the %s widget', (kind) => {
    const colors = getWidgetColors({ kind }, colorScheme);

    expect(getMinContrast(colors, ['text', 'textSecondary', 'accent'])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
