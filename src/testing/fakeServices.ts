import type { Files, Notifications, Photos, SecureStorage, Services } from '@/services';

/** Any subset of the members of each service. */
export type ServiceOverrides = { [Name in keyof Services]?: Partial<Services[Name]> };

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

function createFakeFiles(): Files {
  return {
    pickDocument: jest.fn().mockResolvedValue(null),
    readBytes: jest.fn().mockResolvedValue(new Uint8Array()),
    storeFile: jest.fn(async (userId, file) => ({ ...file, uri: `stored:${userId}/${file.uri}` })),
    deleteStoredFile: jest.fn().mockResolvedValue(undefined),
    deleteUserFiles: jest.fn().mockResolvedValue(undefined),
    getDisplayUri: jest.fn(async (uri) => uri),
    createFormData: jest.fn(async () => new FormData()),
    openRemoteFile: jest.fn().mockResolvedValue(undefined),
  };
}

function createFakeNotifications(): Notifications {
  return {
    getPermission: jest.fn().mockResolvedValue('undetermined'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    replaceScheduled: jest.fn().mockResolvedValue(undefined),
    showNotification: jest.fn().mockResolvedValue(undefined),
    takeLaunchUrl: jest.fn(() => null),
    onTap: jest.fn(() => jest.fn()),
  };
}

function createFakePhotos(): Photos {
  return {
    pickPhotos: jest.fn().mockResolvedValue({ photos: [], rejectedCount: 0 }),
    takePhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    recoverPhoto: jest.fn().mockResolvedValue(null),
    compressPhoto: jest.fn(async (photo) => ({
      ...photo,
      name: 'photo.jpg',
      size: 1000,
      mimeType: 'image/jpeg',
    })),
  };
}

/** Creates services of Jest mocks, in which every picker is cancelled and location is denied. */
export function createFakeServices(overrides: ServiceOverrides = {}): Services {
  return {
    apiUrl: overrides.apiUrl ?? 'https://api.firnline.test',
    // An explicit `undefined` stands for a build that has no card processor.
    cardEntry:
      'cardEntry' in overrides && !overrides.cardEntry
        ? undefined
        : {
            requestCardToken: jest.fn().mockResolvedValue(null),
            Host: () => null,
            ...overrides.cardEntry,
          },
    datePicker: {
      pickDate: jest.fn().mockResolvedValue(null),
      pickTime: jest.fn().mockResolvedValue(null),
      Host: () => null,
      ...overrides.datePicker,
    },
    files: { ...createFakeFiles(), ...overrides.files },
    location: {
      hasPermission: jest.fn().mockResolvedValue(false),
      requestPosition: jest.fn().mockResolvedValue({ status: 'denied' }),
      ...overrides.location,
    },
    map: { View: jest.fn(() => null), ...overrides.map },
    notifications: { ...createFakeNotifications(), ...overrides.notifications },
    photos: { ...createFakePhotos(), ...overrides.photos },
    push: {
      register: jest.fn().mockResolvedValue('push-token'),
      onMessage: jest.fn(() => jest.fn()),
      ...overrides.push,
    },
    secureStorage: { ...createFakeSecureStorage(), ...overrides.secureStorage },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      ...overrides.sharing,
    },
  };
}
