/** Puts the caret after a field's text, where a browser would put it before. For the desktop's keys. */
export function focusAtEnd(field: unknown): void {
  if (!(field instanceof HTMLTextAreaElement)) return;
  field.focus();
  field.setSelectionRange(field.value.length, field.value.length);
}
