import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { API_LIMITS } from '@/api/limits.gen';
import { SubmitErrorNotice } from '@/components/query';
import { Button, FormTextField, Notice, Sheet } from '@/components/ui';
import { parseCoordinates } from '@/lib/coordinates';
import { hasChanges, setSubmitError } from '@/lib/forms';
import type { Coordinates } from '@/lib/geo';
import { createId } from '@/lib/id';
import { useUnitSystem } from '@/lib/preferences';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useFreshRecord } from '@/lib/useFreshRecord';
import { useOpenCount } from '@/lib/useOpenCount';
import { useWriteQueue } from '@/sync';

import {
  createInputFromSearch,
  createInputFromSummit,
  createPersonalSummit,
  createPersonalSummitSchema,
  getPersonalSummitChanges,
  type PersonalSummitFields,
  type PersonalSummitInput,
} from '../personalSummitForm';
import { ALTITUDE_UNIT_NAMES } from '../summitForm';
import { findTimeZone } from '../timeZone';
import type { Summit } from '../types';
import { useCachedSummits } from '../useLoadedSummits';
import { useNearbySummits } from '../useSummits';
import { createSummitWrite, updateSummitWrite } from '../writes';
import { GradeField } from './GradeField';
import { NearbySummitList } from './NearbySummitList';
import { PinField } from './PinField';

interface PersonalSummitSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The summit to edit. Without it, the sheet adds one. */
  summit?: Summit;
  /** The search that led here, which fills in a new summit's name or position. */
  searchText?: string;
  /** Where the map opens. */
  center?: Coordinates;
  /** Receives the added summit, or the nearby one that the user chose instead. */
  onSelect?: (summit: Summit) => void;
}

/** Adds or edits a peak of the user's own. It works offline. */
export function PersonalSummitSheet(props: PersonalSummitSheetProps): ReactElement | null {
  const openCount = useOpenCount(props.isOpen);
  return openCount === 0 && !props.isOpen ? null : <SheetContent key={openCount} {...props} />;
}

function SheetContent({
  isOpen,
  onClose,
  summit,
  searchText = '',
  center,
  onSelect,
}: PersonalSummitSheetProps): ReactElement {
  const queue = useWriteQueue();
  const queryClient = useQueryClient();
  const unitSystem = useUnitSystem();
  const [newId] = useState(createId);
  const { personalSummits } = useCachedSummits();
  const form = useForm<PersonalSummitInput, unknown, PersonalSummitFields>({
    resolver: standardSchemaResolver(createPersonalSummitSchema(unitSystem)),
    defaultValues: summit
      ? createInputFromSummit(summit, unitSystem)
      : createInputFromSearch(searchText),
  });
  const shownSummit = useFreshRecord(form, summit, (fresh) =>
    createInputFromSummit(fresh, unitSystem),
  );
  const { control, formState } = form;
  const positionText = useDebouncedValue(useWatch({ control, name: 'position' }));
  const position = useMemo(() => parseCoordinates(positionText), [positionText]);
  const nearbySummits = useNearbySummits(isOpen ? position : null, ({ id }) => id !== newId);
  const otherSummitCount = personalSummits.filter(({ id }) => id !== newId).length;
  const isAtLimit = !summit && otherSummitCount >= API_LIMITS.maxPersonalSummitCount;

  function selectSummit(selectedSummit: Summit): void {
    onClose();
    onSelect?.(selectedSummit);
  }

  async function addSummit(fields: PersonalSummitFields): Promise<void> {
    const newSummit = createPersonalSummit(newId, fields, findTimeZone(queryClient, fields));
    await queue.submit(createSummitWrite, newSummit);
    selectSummit(newSummit);
  }

  async function editSummit(stored: Summit, fields: PersonalSummitFields): Promise<void> {
    const changes = getPersonalSummitChanges(stored, fields, findTimeZone(queryClient, fields));
    if (hasChanges(changes)) {
      await queue.submit(updateSummitWrite, { id: stored.id, name: fields.name, changes });
    }
    onClose();
  }

  const submitForm = form.handleSubmit(async (fields) => {
    try {
      await (shownSummit ? editSummit(shownSummit, fields) : addSummit(fields));
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      size="large"
      title={summit ? 'Edit your peak' : 'Add your own peak'}
      subtitle="Others see it only if they can see an outing, post or booking of it."
      isDirty={formState.isDirty}
      footer={
        <>
          <SubmitErrorNotice control={control} />
          <Button
            label="Save peak"
            disabled={isAtLimit}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {isAtLimit && (
        <Notice
          tone="warning"
          message={`You have ${API_LIMITS.maxPersonalSummitCount} peaks of your own, which is the limit. Remove one in Profile, My peaks.`}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="A peak, crag or hut"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PinField control={control} center={center} />
      <NearbySummitList
        title="Is it one of these?"
        nearbySummits={summit ? [] : nearbySummits}
        actionLabel="Use this"
        onSelect={selectSummit}
      />
      <FormTextField
        control={control}
        name="altitude"
        label={`Altitude in ${ALTITUDE_UNIT_NAMES[unitSystem]}`}
        keyboardType="number-pad"
        isFigure
      />
      <Controller
        control={control}
        name="difficulty"
        render={({ field }) => <GradeField value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
