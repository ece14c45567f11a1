import type { ReactNode } from 'react';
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
  disabled?: boolean;
  busy?: boolean;
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

/** A question before something that Undo can't take back. */
export default function Confirmation(props: ConfirmationProps) {
  const { title, text, action, disabled, busy, onConfirm, onClose, children } = props;
  const buttons = (
    <ButtonRow>
      <Button label="Cancel" onPress={onClose} />
      <Button
        label={action}
        look="filled"
        hue="red"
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
