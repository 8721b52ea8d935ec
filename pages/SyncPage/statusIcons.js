export const STATUS_ICONS = {
  accountChanged: 'switch-account',
  checking: 'cloud-queue',
  cloudFull: 'storage',
  downloading: 'cloud-download',
  failed: 'sync-problem',
  off: 'sync-disabled',
  offline: 'wifi-off',
  signedOut: 'cloud-off',
  syncing: 'cloud-sync',
  upToDate: 'cloud-done',
  waiting: 'cloud-upload',
};
