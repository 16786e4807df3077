import { HomeAreaScreen } from '@/features/map/screens/HomeAreaScreen';
import { SummitCatalogScreen } from '@/features/summits/screens/SummitCatalogScreen';
import { SummitEditorScreen } from '@/features/summits/screens/SummitEditorScreen';
import { SummitScreen } from '@/features/summits/screens/SummitScreen';

import { Stack } from '../stack';

export const summitPaths = {
  Summit: 'summits/:summitId',
  HomeArea: 'settings/home-area',
  SummitCatalog: 'moderation/summits',
  SummitEditor: 'moderation/summits/edit',
};

export const summitRoutes = (
  <>
    <Stack.Screen name="Summit" component={SummitScreen} />
    <Stack.Screen name="HomeArea" component={HomeAreaScreen} />
    <Stack.Screen name="SummitCatalog" component={SummitCatalogScreen} />
    <Stack.Screen name="SummitEditor" component={SummitEditorScreen} />
  </>
);
