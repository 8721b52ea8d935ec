import {findToolingSources} from '../../scripts/findToolingSources';

it.each(['dev/fakes/createFakeWidgets.js', 'test/factories/createRecord.js'])(
  'reports %s',
  file => {
    expect(findToolingSources([`/app/${file}`], '/app')).toEqual([file]);
  },
);

it('accepts a library directory named dev', () => {
  const sources = ['/app/node_modules/micromark/dev/index.js'];

  expect(findToolingSources(sources, '/app')).toEqual([]);
});

it('accepts app code in a checkout under a directory named dev', () => {
  const sources = ['/home/dev/app/index.js'];

  expect(findToolingSources(sources, '/home/dev/app')).toEqual([]);
});
