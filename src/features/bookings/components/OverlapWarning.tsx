import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { hasSharedDay } from '../days';
import type { Booking } from '../types';

interface OverlapWarningProps {
  request: Booking;
  /** The guide's open bookings, which may include `request`. */
  openBookings: readonly Booking[];
}

/** Tells a guide how many other requests accepting `request` declines. */
export function OverlapWarning({
  request,
  openBookings,
}: OverlapWarningProps): ReactElement | null {
  const overlapCount = openBookings.filter(
    (other) =>
      other.id !== request.id && other.status === 'requested' && hasSharedDay(other, request),
  ).length;
  if (overlapCount === 0) return null;
  return (
    <Text variant="secondaryMedium" color="warning">
      Accepting declines {formatCount(overlapCount, 'other request')} for the same time.
    </Text>
  );
}
