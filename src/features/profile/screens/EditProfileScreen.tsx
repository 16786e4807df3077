import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { SubmitErrorNotice } from '@/components/query';
import {
  Button,
  FormScreen,
  FormTextField,
  PickerField,
  StackHeader,
  useDiscardGuard,
} from '@/components/ui';
import {
  displayNameSchema,
  LevelField,
  levelSchema,
  updateCurrentUserWrite,
  useCurrentUser,
} from '@/features/account';
import { getChangedFields, hasChanges, setSubmitError } from '@/lib/forms';
import { useFreshRecord } from '@/lib/useFreshRecord';
import type { RootScreenProps } from '@/navigation/types';
import { useWriteQueue } from '@/sync';

import { ProfilePhotoField } from '../components/ProfilePhotoField';

const profileSchema = z.object({ displayName: displayNameSchema, level: levelSchema });

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const user = useCurrentUser();
  const writeQueue = useWriteQueue();
  const profile = { displayName: user.displayName, level: user.level };
  const form = useForm({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: profile,
  });
  const shownProfile = useFreshRecord(form, profile, (values) => values);
  const { isDirty, isSubmitting } = form.formState;
  const { allowRemoval } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    const changes = getChangedFields(shownProfile, values);
    try {
      if (hasChanges(changes)) await writeQueue.submit(updateCurrentUserWrite, changes);
      allowRemoval();
      navigation.goBack();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={<StackHeader title="Edit profile" />}
      footer={<Button label="Save" onPress={submitForm} isLoading={isSubmitting} />}
    >
      <ProfilePhotoField />
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="level"
        render={({ field }) => <LevelField value={field.value} onChange={field.onChange} />}
      />
      <PickerField
        label="Home area"
        value={user.homeName}
        placeholder="Not set"
        hint="Only you see this. It centers the map and sorts guides."
        onPress={() => {
          navigation.navigate('HomeArea');
        }}
      />
    </FormScreen>
  );
}
