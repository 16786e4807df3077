import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { showErrorToast } from '@/components/query';
import { IconTile, ListRow, MenuSheet } from '@/components/ui';
import { findCountry, type CountryService } from '@/lib/countries';
import { useIsOnline } from '@/sync';

import type { Summit } from '../types';

/** Links to the national weather service of a country that the table lacks. */
const WORLD_FORECAST: CountryService = {
  name: 'World Meteorological Organization',
  url: 'https://worldweather.wmo.int',
};

function openService({ url }: CountryService): void {
  Linking.openURL(url).catch(showErrorToast);
}

/** Opens the official forecast and avalanche bulletin of the summit's country. */
export function ForecastRow({ summit }: { summit: Summit }): ReactElement {
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const { forecast = WORLD_FORECAST, avalancheBulletin } = findCountry(summit.countryCode) ?? {};
  const serviceNames = new Set([forecast.name, avalancheBulletin?.name ?? forecast.name]);
  const title = avalancheBulletin ? 'Forecast and avalanche bulletin' : 'Forecast';
  return (
    <>
      <ListRow
        title={title}
        subtitle={[...serviceNames].join(' · ')}
        leading={<IconTile icon="partly-sunny" />}
        hasChevron
        onPress={() => (avalancheBulletin ? setIsOpen(true) : openService(forecast))}
      />
      {avalancheBulletin && (
        <MenuSheet
          title="Before you go"
          subtitle={isOnline ? 'Each opens in your browser.' : 'These pages need a connection.'}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: 'Weather forecast',
              description: forecast.name,
              icon: 'partly-sunny-outline',
              onPress: () => openService(forecast),
            },
            {
              label: 'Avalanche bulletin',
              description: avalancheBulletin.name,
              icon: 'snow-outline',
              onPress: () => openService(avalancheBulletin),
            },
          ]}
        />
      )}
    </>
  );
}
