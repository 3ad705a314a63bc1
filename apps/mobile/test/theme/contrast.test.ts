import { COURSE_PALETTE } from "@/theme/coursePalette";
import { themes } from "@/theme/theme";

const WCAG_AA_CONTRAST = 4.5;

function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.values(themes))(
  "every text pair of the $scheme theme meets WCAG AA",
  ({ colors, tones, scheme }) => {
    const allTones = [...Object.values(tones), ...COURSE_PALETTE.map((swatch) => swatch[scheme])];
    const pairs = allTones.flatMap(({ foreground, fill }) => [
      [foreground, fill],
      [foreground, colors.surface],
      [colors.onPrimary, foreground],
      [colors.textSecondary, fill],
    ]);

    expect(pairs.filter((pair) => getContrast(pair) < WCAG_AA_CONTRAST)).toEqual([]);
  },
);
