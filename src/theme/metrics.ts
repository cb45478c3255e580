export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { input: 8, card: 12, sheet: 20, pill: 999 } as const;

/** The minimum width and height of a control, for a gloved finger. */
export const TOUCH_TARGET = 48;

/** Bottom padding that lets the last row of a list scroll clear of the floating button. */
export const FAB_CLEARANCE = 96;
