/* Tailwind's base layer is omitted: it styles every element, and React Native needs no reset. */
@tailwind utilities;
