import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField, Notice } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';

import { getAgeLimits } from '../retirement';
import { LifetimeSheet } from './LifetimeSheet';
import type { GearItemForm } from './useGearItemForm';

/** The expiry date, with help to work it out for a type that has an age limit. */
export function ExpiryField({ form }: { form: GearItemForm }): ReactElement {
  const [expiresOn, gearTypeId] = useWatch({
    control: form.control,
    name: ['expiresOn', 'gearType'],
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxLifetimeYears = getAgeLimits(gearTypeId).yearsFromManufacture ?? null;

  function setExpiry(date: CalendarDate | null): void {
    form.setValue('expiresOn', date, { shouldDirty: true });
  }

  return (
    <>
      <DateField label="Expiry date" value={expiresOn} onChange={setExpiry} isClearable />
      {maxLifetimeYears !== null && (
        <>
          {expiresOn === null && (
            <Notice
              title="Work it out from the label"
              message={`Makers retire this gear ${maxLifetimeYears} years after it was made, and sooner with heavy use.`}
              onPress={() => {
                setIsSheetOpen(true);
              }}
            />
          )}
          <LifetimeSheet
            isOpen={isSheetOpen}
            maxLifetimeYears={maxLifetimeYears}
            isSling={gearTypeId === 'sling'}
            onSelect={setExpiry}
            onClose={() => {
              setIsSheetOpen(false);
            }}
          />
        </>
      )}
    </>
  );
}
