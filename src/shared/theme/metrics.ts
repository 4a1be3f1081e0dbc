export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const GUTTER = space.lg;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 56;
