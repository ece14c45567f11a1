import TextField, { type TextFieldProps } from '../TextField';

export default function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="E-mail"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
