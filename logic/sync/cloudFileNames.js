// A cloud file is described by `{name, installationId, bucket, revision}`.
const FILE_NAME_PATTERN = /^(.+)-(\d+)-(\d+)\.json$/;

export function formatFileName({installationId, bucket, revision}) {
  return `${installationId}-${bucket}-${revision}.json`;
}

/** Ignores names that are not those of a bucket file. */
export function parseFileNames(fileNames) {
  return fileNames
    .map(fileName => FILE_NAME_PATTERN.exec(fileName))
    .filter(Boolean)
    .map(([name, installationId, bucket, revision]) => ({
      name,
      installationId,
      bucket: Number(bucket),
      revision: Number(revision),
    }));
}

/** Returns true if `files` has a later revision of `file`. */
export function isSuperseded(file, files) {
  return files.some(
    ({installationId, bucket, revision}) =>
      installationId === file.installationId &&
      bucket === file.bucket &&
      revision > file.revision,
  );
}
