export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, full: 999 } as const;

export const touchTarget = { standard: 48, large: 56 } as const;

/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 560;
