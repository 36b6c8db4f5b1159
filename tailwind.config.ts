import type { Config } from "tailwindcss";
import { PALETTES } from "./constants/colors";

const SYSTEM_FONTS = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial';

export default {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no module
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Otherwise a browser works out fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // Tailwind's own palette is left out, so a class can only name a token.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    fontFamily: {
      icons: "material",
      regular: `${SYSTEM_FONTS}, Bengali, Devanagari, sans-serif`,
      heavy: `${SYSTEM_FONTS}, BengaliBold, DevanagariBold, sans-serif`,
    },
    // Bengali and Devanagari marks need lines half as tall again as the letters.
    fontSize: {
      xs: ["12px", "18px"],
      sm: ["14px", "21px"],
      base: ["16px", "24px"],
      lg: ["18px", "27px"],
      xl: ["20px", "30px"],
      "2xl": ["24px", "36px"],
      "3xl": ["30px", "45px"],
    },
  },
} satisfies Config;
