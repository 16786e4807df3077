import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import { QueryBoundary, showErrorToast } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  FormScreen,
  ListGroup,
  ListRow,
  Notice,
  showToast,
  StackHeader,
  type Tone,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { CertificatePreview, ProfileDetails, refreshGuides } from '@/features/guides';
import type { RootScreenProps } from '@/navigation/types';

import { reviewApplication, useApplication } from '../api';
import { ReasonSheet } from '../components/ReasonSheet';
import { GUIDE_STATUS_LABELS } from '../labels';

const STATUS_TONES: Record<Schemas['GuideStatus'], Tone> = {
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
  revoked: 'danger',
};

export function GuideReviewScreen({
  navigation,
  route,
}: RootScreenProps<'GuideReview'>): ReactElement {
  const { userId } = route.params;
  const queryClient = useQueryClient();
  const query = useApplication(userId);
  const isOwnApplication = useCurrentUser().id === userId;
  const [sheet, setSheet] = useState<{ decision: 'reject' | 'revoke'; isOpen: boolean }>({
    decision: 'reject',
    isOpen: false,
  });
  // A refetch can bring a newer application, on which no decision is taken unnoticed.
  const [openedSubmittedAt, setOpenedSubmittedAt] = useState('');
  const latestSubmittedAt = query.data?.submittedAt ?? '';
  if (openedSubmittedAt === '' && latestSubmittedAt !== '') setOpenedSubmittedAt(latestSubmittedAt);
  const isReplaced = openedSubmittedAt !== latestSubmittedAt;
  const review = useMutation({
    mutationFn: (body: Omit<Schemas['GuideReview'], 'submittedAt'>) =>
      reviewApplication(userId, { ...body, submittedAt: openedSubmittedAt }),
    onSettled: () => {
      refreshGuides(queryClient);
      return query.refetch();
    },
  });

  function verifyGuide(): void {
    review.mutate(
      { decision: 'verify' },
      {
        onSuccess: ({ user }) => {
          showToast({ message: `${user.displayName} is now a verified guide` });
          navigation.goBack();
        },
        onError: showErrorToast,
      },
    );
  }

  function renderFooter(): ReactNode {
    const status = query.data?.status;
    if (isOwnApplication || !status || status === 'rejected' || status === 'revoked') return null;
    if (isReplaced) {
      return (
        <>
          <Notice
            tone="warning"
            message="They applied again after you opened this. The certificate and profile above are the new ones."
          />
          <Button
            label="Review the new application"
            variant="secondary"
            onPress={() => setOpenedSubmittedAt(latestSubmittedAt)}
          />
        </>
      );
    }
    if (status === 'verified') {
      return (
        <Button
          label="Revoke"
          variant="dangerSecondary"
          onPress={() => setSheet({ decision: 'revoke', isOpen: true })}
        />
      );
    }
    return (
      <ButtonRow>
        <Button
          label="Reject"
          variant="dangerSecondary"
          onPress={() => setSheet({ decision: 'reject', isOpen: true })}
        />
        <Button label="Verify" isLoading={review.isPending} onPress={verifyGuide} />
      </ButtonRow>
    );
  }

  return (
    <FormScreen
      header={<StackHeader title="Guide application" />}
      footer={renderFooter()}
      contentStyle={{ flexGrow: 1 }}
    >
      <QueryBoundary isInline query={query}>
        {({ user, profile, status, certificate, rejectionReason }) => (
          <>
            <ListGroup>
              <ListRow
                title={user.displayName}
                subtitle={profile.areaName}
                leading={<UserAvatar user={user} size={40} />}
                trailing={<Badge label={GUIDE_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />}
              />
            </ListGroup>
            {isOwnApplication && (
              <Notice message="Another moderator has to review your application." />
            )}
            {rejectionReason !== '' && <Notice tone="danger" message={rejectionReason} />}
            <CertificatePreview certificate={certificate} />
            <Card>
              <ProfileDetails profile={profile} />
            </Card>
          </>
        )}
      </QueryBoundary>
      <ReasonSheet
        {...sheet}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        onSubmit={(reason) => review.mutateAsync({ decision: sheet.decision, reason })}
      />
    </FormScreen>
  );
}
