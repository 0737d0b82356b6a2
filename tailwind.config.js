/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.tsx', './dev/fakes/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables from src/constants/theme.ts.
    colors: {
      transparent: 'transparent',
      background: 'var(--background)',
      surface: 'var(--surface)',
      'surface-muted': 'var(--surface-muted)',
      border: 'var(--border)',
      primary: 'var(--primary)',
      'on-primary': 'var(--on-primary)',
    },
    extend: {
      borderRadius: {field: '16px', card: '24px', sheet: '32px'},
      spacing: {touch: '44px', control: '52px'},
    },
  },
};
