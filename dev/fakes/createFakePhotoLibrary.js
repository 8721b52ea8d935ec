/** `permission` is `granted` or `denied`. `savedUris` collects the saved images. */
export function createFakePhotoLibrary({permission = 'granted'} = {}) {
  const photoLibrary = {
    permission,
    savedUris: [],
    async saveImage(uri) {
      if (photoLibrary.permission === 'denied') {
        return 'denied';
      }
      photoLibrary.savedUris.push(uri);
      return 'saved';
    },
  };
  return photoLibrary;
}
