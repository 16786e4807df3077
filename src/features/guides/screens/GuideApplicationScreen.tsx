import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Button, Card, FormScreen, Notice, Screen, StackHeader, Text } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { useRealtimeEvent } from '@/realtime';

import { refreshGuides, useOwnGuideApplication } from '../api';
import { ApplicationForm } from '../components/ApplicationForm';
import { CertificatePreview } from '../components/CertificatePreview';
import { ProfileDetails } from '../components/ProfileDetails';

export function GuideApplicationScreen({
  navigation,
}: RootScreenProps<'GuideApplication'>): ReactElement {
  const queryClient = useQueryClient();
  const query = useOwnGuideApplication();
  useRealtimeEvent('notification', ({ subjectType }) => {
    if (subjectType === 'guide_application') refreshGuides(queryClient);
  });

  const header = <StackHeader title="Guide application" />;
  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  const { application } = query.data;
  if (!application || application.status === 'rejected' || application.status === 'revoked') {
    return <ApplicationForm key={application?.submittedAt} rejectedApplication={application} />;
  }

  const isVerified = application.status === 'verified';
  return (
    <FormScreen
      header={header}
      footer={
        isVerified && (
          <Button
            label="Open guide dashboard"
            onPress={() => navigation.replace('GuideDashboard')}
          />
        )
      }
    >
      <Text variant="heading" role="heading">
        {isVerified ? 'You’re verified' : 'Pending review'}
      </Text>
      {isVerified ? (
        <Notice
          tone="success"
          icon="check-decagram"
          message="Climbers can find you on the map and book you."
        />
      ) : (
        <Notice
          tone="accent"
          icon="time"
          message="A moderator is checking your certificate. We’ll email you the result."
        />
      )}
      <CertificatePreview certificate={application.certificate} />
      <Card>
        <ProfileDetails profile={application.profile} />
      </Card>
    </FormScreen>
  );
}
