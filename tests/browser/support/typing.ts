import type { Locator } from '@playwright/test';
import type { NodeDevice } from '../../support/nodeDevice';

/** Types over a field's value key by key, from a date's first part on. \t is Tab, and \n Enter. */
export async function typeInto(input: Locator, text: string) {
  const { keyboard } = input.page();
  await input.click({ position: { x: 18, y: 20 } });
  if (!(await input.getAttribute('type'))?.startsWith('date'))
    await keyboard.press('ControlOrMeta+a');
  for (const key of text) await (key === '\t' ? keyboard.press('Tab') : keyboard.type(key));
}

/** A list that grows by each new value that reaches the account's other device. */
export function everyValue<Value>(account: NodeDevice, read: () => Value): Value[] {
  const values = [read()];
  account.engine.records.subscribe(() => {
    if (read() !== values.at(-1)) values.push(read());
  });
  return values;
}
