import { useState } from 'react';
import { IconButton } from '../../../components/Button';
import { TextField } from '../../../components/form/fields';

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
