const {platformSelect} = require('nativewind/theme');
const {LIGHT_PALETTE} = require('./src/shared/theme/palette');

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/web/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // These work in a browser and do nothing on a phone.
  corePlugins: {
    space: false,
    divideWidth: false,
    divideColor: false,
    gridTemplateColumns: false,
    gridTemplateRows: false,
    ringWidth: false,
    backgroundImage: false,
    textOverflow: false,
    whitespace: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(LIGHT_PALETTE).map(token => [
          token,
          `var(--color-${token})`,
        ]),
      ),
    },
    // NativeWind's preset extends `sans` with the system font, which only another extension overrides.
    extend: {
      fontFamily: {
        sans: platformSelect({
          ios: 'Pretendard',
          android: 'Pretendard',
          default: "'Pretendard Variable', sans-serif",
        }),
      },
    },
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '24px'],
      lg: ['18px', '26px'],
      xl: ['20px', '28px'],
      '2xl': ['28px', '36px'],
      '3xl': ['36px', '44px'],
    },
  },
};
