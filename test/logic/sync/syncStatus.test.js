import {isCloudOutOfSync} from '../../../logic/sync/syncStatus';

const SYNCED_STATE = {
  isEnabled: true,
  outcome: 'upToDate',
  account: {id: 'ruth'},
  lastSyncAt: '2027-01-08T12:05:00.000Z',
};

it.each([
  ['after a complete sync', false, {}],
  ['during the first sync', false, {outcome: null}],
  [
    'if it never had an account',
    false,
    {outcome: 'signedOut', account: null, lastSyncAt: null},
  ],
  ['after signing out', true, {outcome: 'signedOut', account: null}],
  ['with sync switched off', true, {isEnabled: false, outcome: null}],
  ['with downloads pending', true, {outcome: 'downloading'}],
])('isCloudOutOfSync %s is %s', (_, expected, changedState) => {
  expect(isCloudOutOfSync({...SYNCED_STATE, ...changedState})).toBe(expected);
});
