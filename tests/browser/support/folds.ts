import type { Page } from '@playwright/test';

/** The button of a field in the open editor, while the field is folded. */
export const foldOf = (page: Page, name: string) =>
  page
    .getByRole('button', { name: new RegExp(`^${name}(:|$)`), expanded: false })
    .and(page.locator('[aria-expanded]'));

/** Unfolds these fields of the open editor. */
export async function unfold(page: Page, ...names: string[]) {
  for (const name of names) await foldOf(page, name).click();
}
