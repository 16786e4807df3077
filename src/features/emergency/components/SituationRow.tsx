import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';
import type { Situation } from '@/lib/firstAid';

import { SITUATION_ICONS } from '../situationIcons';

interface SituationRowProps {
  situation: Situation;
  summitId: string | undefined;
}

export function SituationRow({ situation, summitId }: SituationRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={SITUATION_ICONS[situation.id] ?? 'medkit'} tone="danger" />}
      title={situation.title}
      hasChevron
      onPress={() => {
        navigation.dispatch(
          StackActions.push('Situation', { situationId: situation.id, summitId }),
        );
      }}
    />
  );
}
