import { location } from '@/adapters/location';
import { createPhotos } from '@/adapters/photos';
import type { Services } from '@/services';

import { cardEntry } from './standIns/cardEntry';
import { datePicker } from './standIns/datePicker';
import { files, getFileSize } from './standIns/files';
import { PreviewMapView } from './standIns/map/PreviewMapView';
import { notifications } from './standIns/notifications';
import { createFakePush } from './standIns/push';
import { secureStorage } from './standIns/secureStorage';
import { sharing } from './standIns/sharing';

/** The localStorage key "dev.apiUrl" overrides `apiUrl`, so one export can serve many servers. */
export function createServices(apiUrl: string): Services {
  return {
    apiUrl: localStorage.getItem('dev.apiUrl') ?? apiUrl,
    cardEntry,
    datePicker,
    files,
    location,
    map: { View: PreviewMapView },
    notifications,
    photos: createPhotos(getFileSize),
    push: createFakePush(),
    secureStorage,
    sharing,
  };
}
