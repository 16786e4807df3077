import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { QueryBoundary, showErrorToast, SubmitErrorNotice } from '@/components/query';
import {
  Button,
  ChipGroup,
  FormScreen,
  FormTextField,
  Notice,
  Screen,
  showToast,
  StackHeader,
  useConfirm,
  useDiscardGuard,
} from '@/components/ui';
import { DIFFICULTY_OPTIONS } from '@/lib/difficulties';
import { getChangedFields, setSubmitError } from '@/lib/forms';
import { createId } from '@/lib/id';
import { createOptions } from '@/lib/labels';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/sync';

import { createSummit, createSummitQuery, removeSummit, updateSummit } from '../api';
import { ModeratorGuard } from '../components/ModeratorGuard';
import { PositionFields } from '../components/PositionFields';
import { GRADE_DESCRIPTIONS, ROUTE_TYPE_LABELS } from '../grades';
import {
  createFormValues,
  summitFormSchema,
  type SummitFormInput,
  type SummitFormOutput,
} from '../summitForm';
import type { Summit } from '../types';

const ROUTE_TYPE_OPTIONS = createOptions(ROUTE_TYPE_LABELS);

export function SummitEditorScreen({ route }: RootScreenProps<'SummitEditor'>): ReactElement {
  const summitId = route.params?.summitId;
  const query = useQuery(createSummitQuery(summitId));
  return (
    <ModeratorGuard>
      {summitId && !query.data ? (
        <Screen header={<StackHeader title="Edit summit" />}>
          <QueryBoundary query={query}>{() => null}</QueryBoundary>
        </Screen>
      ) : (
        <SummitForm initialSummit={query.data} />
      )}
    </ModeratorGuard>
  );
}

function SummitForm({ initialSummit }: { initialSummit: Summit | undefined }): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  // Changes are measured against what the form first showed, whatever a refetch brings.
  const [summit] = useState(initialSummit);
  const [newSummitId] = useState(createId);
  const form = useForm<SummitFormInput, unknown, SummitFormOutput>({
    resolver: standardSchemaResolver(summitFormSchema),
    defaultValues: createFormValues(summit),
  });
  const { control, formState } = form;
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  function closeEditor(message: string): void {
    showToast({ message });
    allowRemoval();
    navigation.goBack();
  }

  const saveSummit = form.handleSubmit(async ({ timeZone, ...fields }) => {
    const values = { ...fields, timeZone: timeZone || undefined };
    try {
      if (!summit) await createSummit(queryClient, { id: newSummitId, ...values });
      else
        await updateSummit(queryClient, summit.id, {
          ...getChangedFields(summit, values),
          ...(summit.isArchived && { isArchived: false }),
        });
      closeEditor(`${values.name} saved`);
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  const removal = useMutation({
    mutationFn: (removedSummit: Summit) => removeSummit(queryClient, removedSummit),
    onSuccess: ({ isArchived }, { name }) => {
      closeEditor(isArchived ? `${name} is in use, so it was archived` : `${name} deleted`);
    },
    onError: showErrorToast,
  });

  async function confirmRemoval(removedSummit: Summit): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${removedSummit.name}?`,
      message:
        'It leaves the map. If an outing, post or booking uses it, it is archived and those keep it. Otherwise it is deleted.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(removedSummit);
  }

  return (
    <FormScreen
      header={<StackHeader title={summit ? 'Edit summit' : 'Add summit'} />}
      footer={
        <>
          <SubmitErrorNotice control={control} />
          <Button
            label={summit?.isArchived ? 'Save and restore' : 'Save summit'}
            isLoading={formState.isSubmitting}
            disabled={!isOnline}
            onPress={saveSummit}
          />
        </>
      }
    >
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="Saving a summit needs a connection."
        />
      )}
      {summit?.isArchived && (
        <Notice
          tone="warning"
          icon="archive-outline"
          message="This summit is archived. Saving puts it back on the map."
        />
      )}
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="region"
        label="Region"
        placeholder="Range and country"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="altitudeM"
        label="Altitude in meters"
        keyboardType="number-pad"
        isFigure
      />
      <PositionFields form={form} summit={summit} />
      <Controller
        control={control}
        name="difficulty"
        render={({ field: { value, onChange }, fieldState }) => (
          <ChipGroup
            label="Grade of the normal route"
            options={DIFFICULTY_OPTIONS}
            value={value}
            onChange={onChange}
            hint={value ? GRADE_DESCRIPTIONS[value].meaning : undefined}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="routeType"
        render={({ field: { value, onChange }, fieldState }) => (
          <ChipGroup
            label="Route type"
            options={ROUTE_TYPE_OPTIONS}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="The normal route, huts and hazards"
        multiline
        characterLimit={2000}
      />
      {summit && !summit.isArchived && (
        <Button
          label="Remove summit"
          variant="dangerSecondary"
          isLoading={removal.isPending}
          disabled={!isOnline}
          onPress={() => confirmRemoval(summit)}
        />
      )}
    </FormScreen>
  );
}
