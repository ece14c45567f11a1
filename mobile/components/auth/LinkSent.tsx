import { readMagicLink, type MagicLink } from '@gtd/core/wire/magicLinks';
import { useState } from 'react';
import type { SentLink } from '@/stores/account/signIn';
import Banner from '../Banner';
import Button from '../Button';
import TextField from '../TextField';

const WHERE = {
  smtp: 'If this address has an account, a link is on its way. It works once, for 15 minutes.',
  file: 'This backend sends no mail. If this address has an account, its link is in the mail folder of the backend’s data folder, and works for 15 minutes.',
};
const PASTE_IT =
  'Paste it below: opening it would lead to the backend’s own site, not to this app.';

interface LinkSentProps {
  sent: SentLink;
  onPaste(link: MagicLink): void;
}

/** Says where a magic link went, and takes it back by paste, so that it signs in this very app. */
export default function LinkSent({ sent: { mail, fromElsewhere }, onPaste }: LinkSentProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function submit() {
    const link = readMagicLink(text);
    if (link.token) onPaste(link);
    else setError('Copy the whole link from the mail.');
  }

  const words = fromElsewhere ? `${WHERE[mail]} ${PASTE_IT}` : WHERE[mail];
  return (
    <>
      <Banner hue="accent" icon="envelope-o" text={words} />
      <TextField
        label={fromElsewhere ? 'Paste the link' : 'Open the link, or paste it here'}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={error}
        inputMode="url"
        returnKeyType="go"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<Button label="Use link" onPress={submit} />}
      />
    </>
  );
}
