import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { API_LIMITS } from '@/api/limits.gen';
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
import { setSubmitError } from '@/lib/forms';
import { createId } from '@/lib/id';
import { createOptions } from '@/lib/labels';
import { useChangeSender } from '@/lib/useChangeSender';
import { useFreshRecord } from '@/lib/useFreshRecord';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/sync';

import { createSummit, removeSummit } from '../api';
import { cacheRemoval, cacheSummit } from '../cache';
import { GradeField } from '../components/GradeField';
import { ModeratorGuard } from '../components/ModeratorGuard';
import { PositionFields } from '../components/PositionFields';
import { ROUTE_TYPE_LABELS } from '../grades';
import { saveSummitChanges } from '../saveSummit';
import {
  createFormValues,
  summitFormSchema,
  type SummitFormInput,
  type SummitFormOutput,
} from '../summitForm';
import type { Summit } from '../types';
import { useSummit } from '../useSummits';

const ROUTE_TYPE_OPTIONS = [
  { value: 'unknown', label: 'Unknown' } as const,
  ...createOptions(ROUTE_TYPE_LABELS),
];

export function SummitEditorScreen({ route }: RootScreenProps<'SummitEditor'>): ReactElement {
  const summitId = route.params?.summitId;
  const query = useSummit(summitId, { refetchOnMount: 'always' });
  return (
    <ModeratorGuard>
      {summitId && !query.data ? (
        <Screen header={<StackHeader title="Edit summit" />}>
          <QueryBoundary query={query}>{() => null}</QueryBoundary>
        </Screen>
      ) : (
        <SummitForm summit={query.data} />
      )}
    </ModeratorGuard>
  );
}

function SummitForm({ summit }: { summit: Summit | undefined }): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [newSummitId] = useState(createId);
  const form = useForm<SummitFormInput, unknown, SummitFormOutput>({
    resolver: standardSchemaResolver(summitFormSchema),
    defaultValues: createFormValues(summit),
  });
  useFreshRecord(form, summit, createFormValues);
  const sendChanges = useChangeSender();
  const { control, formState } = form;
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  function closeEditor(message: string, screenCount = 1): void {
    showToast({ message });
    allowRemoval();
    navigation.dispatch(StackActions.pop(screenCount));
  }

  const saveSummit = form.handleSubmit(async (values) => {
    try {
      const saved = await (summit
        ? saveSummitChanges(queryClient, summit, values, sendChanges)
        : createSummit({ id: newSummitId, ...values }));
      cacheSummit(queryClient, saved);
      closeEditor(
        saved.isArchived ? `${saved.name} saved, but it is archived` : `${saved.name} saved`,
      );
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  const removal = useMutation({
    mutationFn: ({ id }: Summit) => removeSummit(id),
    onSuccess: (result, removedSummit) => {
      const { name } = removedSummit;
      const isOverDetail = navigation.getState()?.routes.at(-2)?.name === 'Summit';
      if (result.isArchived) closeEditor(`${name} is in use, so it was archived`);
      else closeEditor(`${name} deleted`, isOverDetail ? 2 : 1);
      cacheRemoval(queryClient, removedSummit, result);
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
        hint={summit ? undefined : 'If left empty, it follows the position.'}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="altitudeM"
        label="Altitude in meters"
        keyboardType="number-pad"
        isFigure
      />
      <PositionFields control={control} summit={summit} />
      <Controller
        control={control}
        name="difficulty"
        render={({ field }) => <GradeField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="routeType"
        render={({ field }) => (
          <ChipGroup
            label="Route type"
            options={ROUTE_TYPE_OPTIONS}
            value={field.value ?? 'unknown'}
            onChange={(option) => {
              field.onChange(option === 'unknown' ? null : option);
            }}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="The normal route, huts and hazards"
        multiline
        characterLimit={API_LIMITS.SummitCreate.description.maxLength}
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
