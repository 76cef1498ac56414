/** Classes set layout only. Colours come from `useTheme`. */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { maxWidth: { page: '560px' } } },
};
