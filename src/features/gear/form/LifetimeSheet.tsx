import { useState, type ReactElement } from 'react';

import { Button, ChipGroup, Notice, Sheet, Stepper } from '@/components/ui';
import { formatDate, type CalendarDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';

import { getExpiryDate, SLING_USAGES, type SlingUsage } from './lifetime';

const EARLIEST_YEAR = 1970;

const MONTH_OPTIONS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'
  .split(' ')
  .map((label, index) => ({ label, value: String(index + 1) }));

const USAGE_OPTIONS = (Object.keys(SLING_USAGES) as SlingUsage[]).map((value) => ({
  value,
  label: SLING_USAGES[value].label,
}));

interface LifetimeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  maxLifetimeYears: number;
  isSling: boolean;
  onSelect: (expiresOn: CalendarDate) => void;
}

/** Works out the expiry date from the month of manufacture. */
export function LifetimeSheet({
  isOpen,
  onClose,
  maxLifetimeYears,
  isSling,
  onSelect,
}: LifetimeSheetProps): ReactElement {
  const today = useToday();
  const currentYear = Number(today.slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const [month, setMonth] = useState<string | null>(null);
  const [usage, setUsage] = useState<SlingUsage | null>(null);

  const isInFuture = month !== null && getExpiryDate(year, Number(month), 0) > today;
  const lifetimeYears = isSling ? usage && SLING_USAGES[usage].lifetimeYears : maxLifetimeYears;
  const expiresOn =
    month !== null && lifetimeYears !== null && !isInFuture
      ? getExpiryDate(year, Number(month), lifetimeYears)
      : null;
  const source = isSling
    ? 'Mammut gives a sling 7 years if rarely used, down to 1 year if used weekly, counted here from manufacture.'
    : `Petzl gives textiles and plastics ${maxLifetimeYears} years from manufacture, and metal no age limit.`;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="When was it made?"
      subtitle="See the label or the serial number."
      footer={
        <Button
          label={expiresOn ? `Set expiry to ${formatDate(expiresOn, today)}` : 'Set expiry'}
          disabled={expiresOn === null}
          onPress={() => {
            if (expiresOn) onSelect(expiresOn);
            onClose();
          }}
        />
      }
    >
      <Stepper label="Year" value={year} onChange={setYear} min={EARLIEST_YEAR} max={currentYear} />
      <ChipGroup
        label="Month"
        options={MONTH_OPTIONS}
        value={month}
        onChange={setMonth}
        error={isInFuture ? 'That month is still to come. Check the year.' : undefined}
      />
      {isSling && (
        <ChipGroup
          label="How often is it used?"
          options={USAGE_OPTIONS}
          value={usage}
          onChange={setUsage}
        />
      )}
      <Notice
        tone="neutral"
        message={`${source} The maker’s instructions and your own inspection come first: retire gear after a hard fall or any damage.`}
      />
    </Sheet>
  );
}
