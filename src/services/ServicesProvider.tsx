import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { CardEntry } from './cardEntry';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { Location } from './location';
import type { MapService } from './map';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { PushService } from './push';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';

/** Everything that an entry point supplies to the app. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  /** Absent in a build that has no card processor. */
  cardEntry?: CardEntry;
  datePicker: DatePicker;
  files: Files;
  location: Location;
  map: MapService;
  notifications: Notifications;
  photos: Photos;
  /** Absent in a build that has no push provider. */
  push?: PushService;
  secureStorage: SecureStorage;
  sharing: Sharing;
}

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesProvider');
  }
  return services;
}
