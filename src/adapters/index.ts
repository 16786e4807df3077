import type { Services } from '@/services';

import { datePicker } from './datePicker';
import { files, getFileSize } from './files';
import { location } from './location';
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
    notifications: createNotifications(),
    photos: createPhotos(getFileSize),
    secureStorage,
    sharing,
  };
}
