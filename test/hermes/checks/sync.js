import {mergePulledRecord} from '../../../logic/records/mergeRecords';
import {createDeterministicId} from '../../../logic/records/recordIds';
import {groupKeysByBucket} from '../../../logic/sync/buckets';
import {
  parseCloudFile,
  serializeCloudFile,
} from '../../../logic/sync/cloudFileContent';
import {CloudSyncError} from '../../../logic/sync/CloudSyncError';
import {markDifferences} from '../../../logic/text/markDifferences';
import {BLESSING} from '../../factories/syncRecords';

const CONCURRENT_BLESSING = {
  ...BLESSING,
  text: 'Storm',
  updatedBy: 'tablet',
  versionVector: {},
};

export default [
  {
    name: 'derives the same id as Node',
    run: () => createDeterministicId('WEB:Psalm 23:1–3 🙏'),
    expected: '42ef0d3e-d7ff-5786-907a-b5f95f019e07',
  },
  {
    name: 'hashes a key to its bucket',
    run: () => Array.from(groupKeysByBucket(['blessing:rain']).keys()),
    expected: [10],
  },
  {
    name: 'validates a cloud file',
    run: () => parseCloudFile(serializeCloudFile([BLESSING])),
    expected: {records: [BLESSING]},
  },
  {
    name: 'keeps the text that loses a merge',
    run: () =>
      mergePulledRecord(BLESSING, CONCURRENT_BLESSING, {}).conflictCopy
        .recordFields.text,
    expected: BLESSING.text,
  },
  {
    name: 'marks a changed word',
    run: () => markDifferences('Thanks for Tomás', 'Thanks for Ann').pop(),
    expected: {text: 'Tomás', isDifferent: true},
  },
  {
    name: 'recognizes a CloudSyncError',
    run: () => new CloudSyncError('offline') instanceof CloudSyncError,
    expected: true,
  },
];
