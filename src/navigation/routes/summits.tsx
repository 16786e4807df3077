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
    <Stack.Screen name="Summit" getComponent={() => SummitScreen} />
    <Stack.Screen name="PersonalSummits" getComponent={() => PersonalSummitsScreen} />
    <Stack.Screen name="HomeArea" getComponent={() => HomeAreaScreen} />
    <Stack.Screen name="SummitCatalog" getComponent={() => SummitCatalogScreen} />
    <Stack.Screen name="SummitEditor" getComponent={() => SummitEditorScreen} />
    <Stack.Screen name="SummitProposals" getComponent={() => SummitProposalsScreen} />
    <Stack.Screen name="SummitProposal" getComponent={() => SummitProposalScreen} />
  </>
);
