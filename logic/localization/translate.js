import {I18n} from 'i18n-js';

import backup from './translations/en/backup.json';
import journal from './translations/en/journal.json';
import memory from './translations/en/memory.json';
import native from './translations/en/native.json';
import prayer from './translations/en/prayer.json';
import scripture from './translations/en/scripture.json';
import shell from './translations/en/shell.json';
import sync from './translations/en/sync.json';
import verses from './translations/en/verses.json';

const en = {
  ...backup,
  ...journal,
  ...memory,
  ...native,
  ...prayer,
  ...scripture,
  ...shell,
  ...sync,
  ...verses,
};

const i18n = new I18n({en});

/** `values` fills `%{name}` placeholders; `values.count` selects the plural form. */
export function translate(key, values) {
  return i18n.t(key, values);
}
