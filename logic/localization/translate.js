import {I18n} from 'i18n-js';

import en from './translations/en.json';

const i18n = new I18n({en});

/** `values` fills `%{name}` placeholders; `values.count` selects the plural form. */
export function translate(key, values) {
  return i18n.t(key, values);
}
