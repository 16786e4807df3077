import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { ConnectionRequiredNotice, QueryBoundary, SubmitErrorNotice } from '@/components/query';
import {
  Button,
  FormScreen,
  Screen,
  showToast,
  StackHeader,
  Text,
  useDiscardGuard,
} from '@/components/ui';
import { hasChanges, setSubmitError } from '@/lib/forms';
import { useChangeSender } from '@/lib/useChangeSender';
import { useFreshRecord } from '@/lib/useFreshRecord';

import { refreshGuides, updateProfile, useOwnGuideApplication } from '../api';
import { NotVerifiedState } from '../components/NotVerifiedState';
import { ProfileFields } from '../components/ProfileFields';
import {
  getProfilePatch,
  getProfileValues,
  profileSchema,
  type ProfileValues,
} from '../profileForm';

export function GuideProfileEditorScreen(): ReactElement {
  const query = useOwnGuideApplication();
  const application = query.data?.application;
  if (application?.status === 'verified') return <ProfileEditor profile={application.profile} />;
  return (
    <Screen header={<StackHeader title="Guide profile" />}>
      <QueryBoundary query={query}>{() => <NotVerifiedState />}</QueryBoundary>
    </Screen>
  );
}

function ProfileEditor({ profile }: { profile: Schemas['GuideProfile'] }): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const form = useForm<ProfileValues, unknown, Schemas['GuideProfile']>({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: getProfileValues(profile),
  });
  const { allowRemoval } = useDiscardGuard(form.formState.isDirty);
  const shownProfile = useFreshRecord(form, profile, getProfileValues);
  const sendChanges = useChangeSender();

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await sendChanges(values, getProfilePatch(shownProfile, values), async (changes) => {
        if (hasChanges(changes)) refreshGuides(queryClient, await updateProfile(changes));
      });
      showToast({ message: 'Profile saved' });
      allowRemoval();
      navigation.goBack();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={<StackHeader title="Guide profile" />}
      footer={
        <>
          <ConnectionRequiredNotice action="save your profile" />
          <SubmitErrorNotice control={form.control} />
          <Button label="Save" onPress={submitForm} isLoading={form.formState.isSubmitting} />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <Text variant="secondary">A new day rate or largest party applies to new requests only.</Text>
    </FormScreen>
  );
}
