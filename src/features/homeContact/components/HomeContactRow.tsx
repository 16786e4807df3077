import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';
import { useNow } from '@/lib/clock';

import { describeAlarm } from '../formatters';
import { useAlarm } from '../useAlarm';

export function HomeContactRow({ outingId }: { outingId: string }): ReactElement {
  const navigation = useNavigation();
  const alarm = useAlarm(outingId);
  const { tone, icon, title, message } = describeAlarm(alarm, useNow());
  const hasNoPlan = alarm.isLoaded && !alarm.plan;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={message}
      hasChevron
      onPress={() =>
        navigation.navigate(hasNoPlan ? 'HomeContactEditor' : 'HomeContact', { outingId })
      }
    />
  );
}
