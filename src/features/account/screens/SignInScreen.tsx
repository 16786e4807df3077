import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { ApiError } from '@/api/errors';
import { SubmitErrorNotice } from '@/components/query';
import { SummitArtwork } from '@/components/shared';
import { Button, FormScreen, FormTextField, Notice, Text } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';
import { createStyles, radius, spacing } from '@/theme';

import { logIn } from '../api';
import { LegalLinks } from '../components/LegalLinks';
import { currentPasswordSchema, emailSchema } from '../fieldSchemas';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from '../inputProps';
import { useSessionManager, useSessionState } from '../sessionContext';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  const signOutCause = sessionState.status === 'signedOut' ? sessionState : undefined;
  const expiredEmail = signOutCause?.expiredEmail;
  const form = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { isSubmitting } = form.formState;
  const [isSuspended, setIsSuspended] = useState(false);

  const submitForm = form.handleSubmit(async (credentials) => {
    try {
      await sessionManager.startSession(await logIn(credentials));
    } catch (error) {
      setIsSuspended(error instanceof ApiError && error.code === 'account_suspended');
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen isFullBleed contentStyle={styles.content}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.hero}>
        <SummitArtwork id="firnline" palette="dawn" hasScrim style={StyleSheet.absoluteFill} />
        <Text variant="title" color="onImage" role="heading">
          Firnline
        </Text>
        <Text color="onImage">Plan the climb. Pack with care.</Text>
      </View>
      <View style={styles.form}>
        {signOutCause?.isAccountDeleted && (
          <Notice
            tone="success"
            title="Your account is deleted"
            message="Its data is erased from this phone."
          />
        )}
        {expiredEmail !== undefined && (
          <Notice message="You were signed out. Sign in again to send the changes saved on this phone." />
        )}
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          {...EMAIL_INPUT_PROPS}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => {
            form.setFocus('password');
          }}
        />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          {...CURRENT_PASSWORD_INPUT_PROPS}
          returnKeyType="go"
          onSubmitEditing={isSubmitting ? undefined : () => void submitForm()}
        />
        <Button
          label="Forgot password?"
          variant="text"
          size="small"
          style={styles.forgotPassword}
          onPress={() => {
            navigation.navigate('PasswordReset', { email: form.getValues('email') });
          }}
        />
        <SubmitErrorNotice control={form.control} onRetry={submitForm} />
        {isSuspended && <LegalLinks pages={['contact', 'terms', 'delete-account']} />}
        <Button label="Sign in" onPress={submitForm} isLoading={isSubmitting} />
        <Button
          label="Create an account"
          variant="secondary"
          onPress={() => {
            navigation.navigate('SignUp');
          }}
        />
      </View>
    </FormScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    minHeight: 220,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    paddingBottom: radius.sheet + spacing.lg,
  },
  form: {
    gap: spacing.gap,
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
}));
