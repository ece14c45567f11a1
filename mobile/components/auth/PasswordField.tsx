import { useState } from 'react';
import IconButton from '../IconButton';
import TextField, { type TextFieldProps } from '../TextField';

/** A password, with a button that shows it. */
export default function PasswordField(props: TextFieldProps) {
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      returnKeyType="go"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!revealed}
      inset={
        <IconButton
          icon={revealed ? 'eye-slash' : 'eye'}
          label={revealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setRevealed(!revealed)}
        />
      }
    />
  );
}
