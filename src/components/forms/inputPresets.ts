import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const PHONE_INPUT: TextInputProps = { inputMode: 'tel', autoComplete: 'tel' };

export const IDENTIFIER_INPUT: TextInputProps = {
  autoComplete: 'off',
  autoCapitalize: 'characters',
  autoCorrect: false,
};
