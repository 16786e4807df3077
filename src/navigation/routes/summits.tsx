import { HomeAreaScreen } from '@/features/map/screens/HomeAreaScreen';
import { PersonalSummitsScreen } from '@/features/summits/screens/PersonalSummitsScreen';
import { SummitCatalogScreen } from '@/features/summits/screens/SummitCatalogScreen';
import { SummitEditorScreen } from '@/features/summits/screens/SummitEditorScreen';
import { SummitProposalScreen } from '@/features/summits/screens/SummitProposalScreen';
import { SummitProposalsScreen } from '@/features/summits/screens/SummitProposalsScreen';
import { SummitScreen } from '@/features/summits/screens/SummitScreen';

import { Stack } from '../stack';

export const summitPaths = {
  Summit: 'summits/:summitId',
  PersonalSummits: 'profile/peaks',
  HomeArea: 'settings/home-area',
  SummitCatalog: 'moderation/summits',
  SummitEditor: 'moderation/summits/edit',
  SummitProposals: 'moderation/proposals',
  SummitProposal: 'moderation/proposals/:summitId',
};

export const summitRoutes = (
  <>
    <Stack.Screen name="Summit" component={SummitScreen} />
    <Stack.Screen name="PersonalSummits" component={PersonalSummitsScreen} />
    <Stack.Screen name="HomeArea" component={HomeAreaScreen} />
    <Stack.Screen name="SummitCatalog" component={SummitCatalogScreen} />
    <Stack.Screen name="SummitEditor" component={SummitEditorScreen} />
    <Stack.Screen name="SummitProposals" component={SummitProposalsScreen} />
    <Stack.Screen name="SummitProposal" component={SummitProposalScreen} />
  </>
);
