import {
  reopenRequest,
  saveRequest,
} from '../../../data/stores/prayerRequestActions';
import {createTestStores} from '../../factories/createTestStores';
import {
  createAnswer,
  createPerson,
  createRequest,
  loadPrayerList,
} from '../../factories/prayerRecords';

describe('saveRequest', () => {
  it('writes nothing when no field was changed', async () => {
    const baseRecord = createRequest('job', 'ben', {text: 'A job'});
    const stores = await createTestStores({records: [baseRecord]});

    const writtenRecords = await saveRequest(stores, {
      id: 'job',
      fields: {personId: 'ben', text: 'A job'},
      baseRecord,
    });

    expect(writtenRecords).toEqual([]);
  });

  it('keeps a copy of text that another device wrote while the editor was open', async () => {
    const baseRecord = createRequest('job', 'ben', {text: 'A job'});
    const pulledRecord = createRequest('job', 'ben', {
      text: 'A job nearby',
      updatedAt: '2026-06-01T12:00:00.000Z',
      updatedBy: 'tablet',
    });
    const stores = await createTestStores({records: [pulledRecord]});

    const writtenRecords = await saveRequest(stores, {
      id: 'job',
      fields: {personId: 'ben', text: 'A good job'},
      baseRecord,
    });

    expect(writtenRecords).toMatchObject([
      {type: 'prayerRequest', text: 'A good job'},
      {type: 'conflictCopy', recordFields: {text: 'A job nearby'}},
    ]);
  });
});

describe('reopenRequest', () => {
  it('revives a request that another device deleted, with its createdAt', async () => {
    const request = createRequest('job', 'ben', {
      createdAt: '2025-03-01T12:00:00.000Z',
      deletedAt: '2026-06-01T12:00:00.000Z',
    });
    const stores = await createTestStores({
      records: [createPerson('ben'), request, createAnswer('job')],
    });

    await reopenRequest(stores, request);

    const [ben] = await loadPrayerList(stores);
    expect(ben.openRequests).toMatchObject([
      {id: 'job', createdAt: '2025-03-01T12:00:00.000Z'},
    ]);
  });
});
