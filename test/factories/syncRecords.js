import {createRecord} from './createRecord';
import {ENTRY_DATE} from './recordEdits';

export const PERSON = createRecord('person', 'ann', {
  name: 'Ann',
  weekdays: null,
  isPaused: false,
});

export const REQUEST = createRecord('prayerRequest', 'job', {
  personId: 'ann',
  text: 'A new job',
  notes: null,
  passage: null,
});

export const BLESSING = createRecord('blessing', 'rain', {
  text: 'Rain at last',
  date: ENTRY_DATE,
});
