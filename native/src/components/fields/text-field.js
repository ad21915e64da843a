import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../button';
import { useField } from './field';
import { Input } from './input';

export function TextField({ control, name, ...props }) {
  const { attach, value, onChange, onBlur, error } = useField({ control, name });
  return (
    <Input
      ref={attach}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function NumberField({ decimal, ...props }) {
  return <TextField inputMode={decimal ? 'decimal' : 'numeric'} {...props} />;
}

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          tone="muted"
          label={t(shown ? 'hideTyped' : 'showTyped')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
