import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Stack } from '../../../components/Stack';
import { spacing } from '../../../styles/tokens';
import { useCredentialForm } from '../hooks/useCredentialForm';
import { AppleSignInButton } from './AppleSignInButton';
import { EmailField, PasswordField } from './credentialFields';

/**
 * The form of Sign in and Sign up. `passwordLink` holds Button props, `children` are further
 * buttons, and `formOptions` reach `useSchemaForm`.
 */
export function CredentialForm({
  submitLabel,
  passwordProps,
  passwordLink,
  children,
  ...formOptions
}) {
  const form = useCredentialForm(formOptions);
  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} onSubmitEditing={form.submit} {...passwordProps} />
      {passwordLink && <Button variant="plain" isCompact style={styles.link} {...passwordLink} />}
      <Stack gap="sm">
        <SubmitButton form={form} label={submitLabel} />
        <AppleSignInButton />
        {children}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginVertical: -spacing.lg, marginRight: -spacing.md },
});
