import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CountBadge, IconTile, ListRow, type IconName, type Tone } from '@/components/ui';
import type { RootStackParams } from '@/navigation/types';

type ParameterlessRoute = {
  [Name in keyof RootStackParams]: undefined extends RootStackParams[Name] ? Name : never;
}[keyof RootStackParams];

interface RouteRowProps {
  route: ParameterlessRoute;
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Shown as a badge unless it is 0. */
  count?: number;
}

/** A menu row that opens a screen. */
export function RouteRow({
  route,
  icon,
  title,
  subtitle,
  tone,
  count = 0,
}: RouteRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      titleColor={tone === 'danger' ? 'danger' : undefined}
      subtitle={subtitle}
      label={[title, subtitle, count].filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} tone={tone} size={34} />}
      trailing={<CountBadge count={count} tone="danger" />}
      hasChevron
      onPress={() => {
        navigation.dispatch(CommonActions.navigate(route));
      }}
    />
  );
}
