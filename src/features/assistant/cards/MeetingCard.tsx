import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, IconTile, ListRow } from '@/components/ui';
import { formatStart, type Outing } from '@/features/outings';

import { CardFrame } from './CardFrame';

export function MeetingCard({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  return (
    <CardFrame
      title="When and where to meet"
      subtitle={outing.summit.name}
      rows={[
        <ListRow
          key="time"
          leading={<IconTile icon="time-outline" />}
          title={formatStart(outing)}
          subtitle="Local time at the summit"
        />,
        <ListRow
          key="point"
          leading={<IconTile icon="location-outline" />}
          title={outing.meetingPoint || 'Not set yet'}
          subtitle="Meeting point"
        />,
      ]}
    >
      <Button
        label="Open outing"
        variant="secondary"
        size="medium"
        onPress={() => navigation.navigate('Outing', { outingId: outing.id })}
      />
    </CardFrame>
  );
}
