export async function readLiveRecords({recordStore}, type) {
  await recordStore.loadRecordTypes([type]);
  return recordStore.getRecords(type);
}
