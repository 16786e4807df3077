import type { Schemas } from '@/api/types';

export const GUIDE_STATUS_LABELS: Record<Schemas['GuideStatus'], string> = {
  pending: 'Pending',
  verified: 'Verified',
  rejected: 'Rejected',
  revoked: 'Revoked',
};
