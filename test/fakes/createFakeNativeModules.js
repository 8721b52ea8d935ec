function createEmitterModule(methods) {
  return {addListener: jest.fn(), removeListeners: jest.fn(), ...methods};
}

function createStorageModule(storage) {
  return {
    getKeys: name => storage[name].getAllKeys(),
    removeValues: (name, keys) => storage[name].removeMany(keys),
    async getValues(name, keys) {
      const values = await storage[name].getMany(keys);
      return keys.map(key => ({key, value: values[key]}));
    },
    async setValues(name, entries) {
      const pairs = entries.map(({key, value}) => [key, value]);
      await storage[name].setMany(Object.fromEntries(pairs));
      return entries;
    },
  };
}

function createSharedModules(storage) {
  return {
    NotifeeApiModule: createEmitterModule({
      cancelTriggerNotifications: jest.fn(),
      cancelAllNotificationsWithIds: jest.fn(),
      createChannel: jest.fn().mockResolvedValue(),
      createTriggerNotification: jest.fn().mockResolvedValue(),
      getNotificationSettings: async () => ({authorizationStatus: 1}),
      getTriggerNotificationIds: async () => [],
      isChannelBlocked: async () => false,
    }),
    PrivacyScreen: {setEnabled: jest.fn()},
    RNAsyncStorage: createStorageModule(storage),
    RNBootSplash: {hide: jest.fn().mockResolvedValue()},
    RNCCameraRoll: createEmitterModule(),
    RNCNetInfo: createEmitterModule({
      configure: jest.fn(),
      getCurrentState: async () => ({type: 'wifi', isConnected: true}),
    }),
    RNDeviceInfo: createEmitterModule(),
    RNDocumentPicker: {},
    RNFSManager: createEmitterModule({
      exists: async () => false,
      mkdir: jest.fn().mockResolvedValue(),
      writeFile: jest.fn().mockResolvedValue(),
    }),
    RNHapticFeedback: {},
    RNKeychainManager: {getConstants: () => ({})},
    RNLocalize: {
      getTimeZone: () => 'America/New_York',
      uses24HourClock: () => false,
    },
    RNShare: {getConstants: () => ({})},
    RNSpeech: {getConstants: () => ({})},
    RNViewShot: {},
    RNZipArchive: createEmitterModule(),
  };
}

/** Returns the native modules that the `platform` project links, over `storage`. */
export function createFakeNativeModules(platform, storage) {
  const platformModules = {
    android: {
      AndroidWidget: {getWidgetInfo: async () => []},
      RNBackgroundFetch: createEmitterModule({
        configure: jest.fn(),
        finish: jest.fn(),
        scheduleTask: jest.fn(),
      }),
      RNCDatePicker: {},
      RNCMaterialDatePicker: {},
      RNCMaterialTimePicker: {},
      RNCTimePicker: {},
      RNGoogleSignin: {
        configure: jest.fn(),
        getConstants: () => ({}),
        getCurrentUser: () => null,
        hasPreviousSignIn: () => false,
      },
    },
    ios: {
      RNCCameraRollPermission: createEmitterModule(),
      CloudDiscovery: {getAccountId: async () => null},
      CloudStorageCloudKit: {
        isCloudAvailable: async () => false,
        onCloudAvailabilityChanged: () => ({remove: jest.fn()}),
      },
      CloudStorageKVStore: {
        onKVStoreChangedExternally: () => ({remove: jest.fn()}),
      },
      WidgetPublisher: {publishTimeline: jest.fn()},
    },
  };
  return {...createSharedModules(storage), ...platformModules[platform]};
}
