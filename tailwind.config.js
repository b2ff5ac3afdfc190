const { COLOR_NAMES } = require('./src/theme/color-names.ts')

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.tsx', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets each variable from the chosen background.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        COLOR_NAMES.map((name) => [convertToKebabCase(name), `var(--color-${name})`]),
      ),
    },
    borderRadius: { none: '0px', sm: '8px', md: '16px', row: '24px', card: '32px', full: '9999px' },
    extend: { maxWidth: { dialog: '400px', content: '680px' } },
  },
}
