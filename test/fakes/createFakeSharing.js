/** `result` is `shared` or `cancelled`. The arrays collect what the sheet was opened with. */
export function createFakeSharing({result = 'shared'} = {}) {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    async removeSharedFiles() {
      sharedFiles.length = 0;
    },
    async shareFile(file) {
      sharedFiles.push(file);
      return result;
    },
    async shareText(text) {
      sharedTexts.push(text);
      return result;
    },
  };
}
