import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RouteRow } from '@/components/shared';
import { useOwnGuideApplication } from '@/features/guides';

const STATUS_LABELS: Record<Schemas['GuideStatus'], string> = {
  pending: 'In review',
  verified: 'Verified',
  rejected: 'Not approved',
  revoked: 'Verification withdrawn',
};

/** Opens the application form, or the status of the application that the user sent. */
export function GuideApplicationRow(): ReactElement {
  const application = useOwnGuideApplication().data?.application;
  return (
    <RouteRow
      route="GuideApplication"
      icon="hiking"
      title={application ? 'Guide application' : 'Apply as a guide'}
      subtitle={application && STATUS_LABELS[application.status]}
    />
  );
}
