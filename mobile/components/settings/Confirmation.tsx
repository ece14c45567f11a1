import type { ReactNode } from 'react';
import type { Hue } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Panel from '../Panel';
import Sheet from '../Sheet';

interface ConfirmationProps {
  title: string;
  text: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** Red, unless going ahead destroys nothing. */
  hue?: Hue;
  disabled?: boolean;
  busy?: boolean;
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

/** A question before something that Undo can't take back. */
export default function Confirmation(props: ConfirmationProps) {
  const { title, text, action, hue = 'red', disabled, busy, onConfirm, onClose, children } = props;
  const buttons = (
    <ButtonRow>
      <Button label="Cancel" onPress={onClose} />
      <Button
        label={action}
        look="filled"
        hue={hue}
        disabled={disabled}
        busy={busy}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <Sheet label={title} size="confirmation" onClose={onClose}>
      <Panel title={title} onClose={onClose} footer={buttons}>
        <AppText>{text}</AppText>
        {children}
      </Panel>
    </Sheet>
  );
}
