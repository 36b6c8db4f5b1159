export const LANGUAGES = ["en", "bn", "hi"] as const;
export type Language = (typeof LANGUAGES)[number];

export const CURRENCY_SYMBOLS = ["$", "₹", "৳", "£", "€", "₨"] as const;

export const THEMES = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof THEMES)[number];
