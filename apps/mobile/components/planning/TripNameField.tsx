import { getTripNameLength, MAX_TRIP_NAME_LENGTH } from '@pylon/core';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from '@/components/ui/TextField';

interface TripNameFieldProps extends Omit<TextInputProps, 'value' | 'onChangeText' | 'style'> {
  name: string;
  onChangeName: (name: string) => void;
  error?: string;
}

/** Has no `maxLength`, which counts UTF-16 code units and would cut a pasted name without saying so. */
export function TripNameField({ name, onChangeName, ...fieldProps }: TripNameFieldProps): ReactElement {
  return (
    <TextField
      label="Name"
      placeholder="Home to Work"
      counter={`${getTripNameLength(name)}/${MAX_TRIP_NAME_LENGTH}`}
      value={name}
      onChangeText={onChangeName}
      autoCapitalize="sentences"
      autoComplete="off"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
