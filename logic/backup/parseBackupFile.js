import * as v from 'valibot';

import {decodeFile} from '../importers/decodeFile';
import {ImportError} from '../importers/ImportError';
import {timestamp} from '../records/fieldSchemas';
import {findRecordIssue} from '../records/recordSchemas';
import {
  ARRAY_NAMES_BY_TYPE,
  COMPUTED_FIELD_NAMES,
  SCHEMA_VERSION,
} from './backupFormat';
import {describeInvalidRecord} from './describeInvalidRecord';

function validateSchemaVersion(schemaVersion) {
  if (schemaVersion !== SCHEMA_VERSION) {
    const isNewer =
      Number.isFinite(schemaVersion) && schemaVersion > SCHEMA_VERSION;
    throw new ImportError(
      isNewer ? 'newerVersion' : 'damaged',
      `schemaVersion ${JSON.stringify(schemaVersion)} is not ${SCHEMA_VERSION}`,
    );
  }
}

function parseRecord(type, item, index) {
  const record = {...item, type};
  for (const fieldName of COMPUTED_FIELD_NAMES[type] ?? []) {
    delete record[fieldName];
  }
  const issue = findRecordIssue(record);
  if (issue) {
    throw new ImportError(
      'invalidRecord',
      `${type} at index ${index}, field ${issue.field}: ${issue.message}`,
      describeInvalidRecord(record, index, issue),
    );
  }
  return record;
}

function parseRecords(data) {
  return Object.entries(ARRAY_NAMES_BY_TYPE).flatMap(([type, arrayName]) => {
    const items = data[arrayName];
    if (!Array.isArray(items)) {
      throw new ImportError('damaged', `${arrayName} is not an array`);
    }
    return items.map((item, index) => parseRecord(type, item, index));
  });
}

/**
 * Returns the validated `{records, exportedAt}` of a backup's `data.json`, or
 * null if `file` (`{fileName, bytes}`) is something else. Throws an ImportError.
 */
export function parseBackupFile(file) {
  const {json} = decodeFile(file);
  if (json?.schemaVersion === undefined) {
    return null;
  }
  validateSchemaVersion(json.schemaVersion);
  return {
    records: parseRecords(json),
    exportedAt: v.is(timestamp, json.exportedAt) ? json.exportedAt : null,
  };
}
