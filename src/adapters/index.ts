import type { Services } from '@/services';

import { datePicker } from './datePicker';
import { files, getFileSize } from './files';
import { location } from './location';
import { createMap } from './map/createMap';
import { createNotifications } from './notifications';
import { createPhotos } from './photos';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    datePicker,
    files,
    location,
    map: createMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    notifications: createNotifications(),
    photos: createPhotos(getFileSize),
    secureStorage,
    sharing,
  };
}
