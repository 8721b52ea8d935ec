import {act, renderHookAsync} from '@testing-library/react-native';

import {AppContext} from '../../../data/AppContext';
import {
  useRecord,
  useRecordIds,
  useRecords,
  useRecordsById,
} from '../../../data/stores/recordHooks';
import {createTestStores} from '../../factories/createTestStores';
import {createBlessingEdit} from '../../factories/recordEdits';
import {BLESSING} from '../../factories/syncRecords';

function renderRecordHook(stores, useValue) {
  const contextValue = {stores};
  return renderHookAsync(useValue, {
    wrapper: ({children}) => (
      <AppContext value={contextValue}>{children}</AppContext>
    ),
  });
}

it.each([
  ['useRecord', () => useRecord('blessing', 'rain'), BLESSING],
  ['useRecords', () => useRecords('blessing'), [BLESSING]],
  ['useRecordIds', () => useRecordIds('blessing'), ['rain']],
  [
    'useRecordsById',
    () => useRecordsById('blessing', ['snow', 'rain']),
    [null, BLESSING],
  ],
])('%s loads on demand', async (_, useValue, expectedValue) => {
  const stores = await createTestStores({records: [BLESSING]});

  const {result} = await renderRecordHook(stores, useValue);

  expect(result.current).toEqual(expectedValue);
});

it('does not render again when another record is written', async () => {
  const stores = await createTestStores({records: [BLESSING]});
  const useRain = jest.fn(() => useRecord('blessing', 'rain'));
  await renderRecordHook(stores, useRain);
  useRain.mockClear();

  await act(() =>
    stores.recordStore.writeRecords([createBlessingEdit('snow')]),
  );

  expect(useRain).not.toHaveBeenCalled();
});

it('throws a failed read, so that no empty state is shown', async () => {
  const stores = await createTestStores({records: [BLESSING]});
  jest
    .spyOn(stores.recordStore, 'loadRecordTypes')
    .mockRejectedValue(new Error('disk I/O error'));

  await expect(
    renderRecordHook(stores, () => useRecords('blessing')),
  ).rejects.toThrow('disk I/O error');
});
