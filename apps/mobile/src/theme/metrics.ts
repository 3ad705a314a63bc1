export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { block: 8, tile: 12, control: 14, card: 16, sheet: 20, pill: 999 } as const;

export const size = { iconTile: 36, touchTarget: 44, control: 52, row: 56, tabBar: 60 } as const;

export const durationMs = { short: 200, medium: 300, long: 400 } as const;

/** The font scale limit of text whose container cannot grow, such as a tab label. */
export const COMPACT_FONT_SCALE = 1.2;
