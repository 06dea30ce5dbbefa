import path from "node:path";

import type { Config } from "tailwindcss";

import { CORNER_RADIUS, MAX_DIALOG_WIDTH, PALETTES } from "./src/theme/tokens";

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24, 32, 40,
];

export default {
  content: [
    path.join(
      __dirname,
      "src/{components,provider,routes,screens,services}/**/*.{ts,tsx}",
    ),
  ],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type declaration is not a module
  presets: [require("nativewind/preset") as Config],
  theme: {
    // ThemeProvider assigns the variables, so each class has a light and a dark value.
    colors: Object.fromEntries(
      Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]),
    ),
    // Spacing is in px and text in rem: a larger font setting scales only text.
    spacing: Object.fromEntries(
      SPACING_STEPS.map((step) => [step, `${step * 4}px`]),
    ),
    extend: {
      borderRadius: { card: `${CORNER_RADIUS}px`, block: "8px" },
      maxWidth: { content: "640px", dialog: `${MAX_DIALOG_WIDTH}px` },
    },
  },
} satisfies Config;
