const PHONE = {
  name: 'phone',
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 28},
  fontScale: 1,
};
const SMALL_PHONE = {
  ...PHONE,
  name: 'small',
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};
const LARGE_TEXT_PHONE = {...PHONE, name: 'largeText', fontScale: 3.1};
const TABLET = {
  ...PHONE,
  name: 'tablet',
  viewport: {width: 834, height: 1194},
  insets: {top: 24, bottom: 20},
};

module.exports = {LARGE_TEXT_PHONE, PHONE, SMALL_PHONE, TABLET};
