export function createFakeInstallation(installationId = 'this-installation') {
  return {getInstallationId: async () => installationId};
}
