import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import { useNow } from '@/lib/clock';

import { describeRefundTerms, getRefundDeadline } from '../refunds';
import type { PaymentMode } from '../types';

interface BookingTermsNoticeProps {
  paymentMode: PaymentMode;
  /** The formatted total. */
  amount: string;
  date: CalendarDate | undefined;
  timeZone: string | undefined;
}

/** How the request in the form will be paid. */
export function BookingTermsNotice({
  paymentMode,
  amount,
  date,
  timeZone,
}: BookingTermsNoticeProps): ReactElement {
  const now = useNow();
  if (paymentMode === 'direct') {
    return (
      <Notice
        icon="cash-outline"
        title={`You pay your guide ${amount} directly.`}
        message="Your booking is confirmed once they accept."
      />
    );
  }
  const refundTerms =
    date && timeZone && describeRefundTerms(getRefundDeadline(date, timeZone), timeZone, now);
  return (
    <Notice
      icon="card"
      title={`We hold ${amount} on your card.`}
      message={['You pay only after the guide accepts.', refundTerms].filter(Boolean).join(' ')}
    />
  );
}
