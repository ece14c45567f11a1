import AxeBuilder from '@axe-core/playwright';
import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { PASSWORD } from '../../support/nodeDevice';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
const DESKTOP = { viewport: { width: 1280, height: 800 } };

/** The time within which a change must reach another device. */
export const TWO_SECONDS = { timeout: 2000 };

/** A browser with storage of its own. The service worker is off unless a test asks for it. */
export async function newBrowserDevice(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({
    ignoreHTTPSErrors: true,
    serviceWorkers: 'block',
    locale: 'en-US',
    timezoneId: 'UTC',
    ...DESKTOP,
    ...options,
  });
  return context.newPage();
}

export const button = (page: Pick<Page, 'getByRole'>, name: string) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Pick<Page, 'getByLabel'>, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

export const synced = (page: Page) =>
  expect(button(page, 'Synced')).toBeVisible({ timeout: 60_000 });

/** Fills in the sign-in screen, and presses one of its buttons. */
export async function submitSignIn(
  page: Page,
  email: string,
  how = 'Sign in',
  password = PASSWORD,
) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, how).click();
}

/** Goes from first launch to a synced Inbox. */
export async function signIn(page: Page, url: string, email: string, how = 'Sign in') {
  await page.goto(url);
  await button(page, 'Continue').click();
  await submitSignIn(page, email, how);
  await synced(page);
}

/** Opens a screen as a user would: by its tab or sidebar entry, or through More. */
export async function goTo(page: Page, name: string) {
  const entry = page.getByRole('tab', { name, exact: true });
  const link = page.getByRole('link', { name, exact: true });
  await page.getByRole('tablist').first().waitFor();
  if ((await entry.count()) === 0) await page.getByRole('tab', { name: 'More' }).click();
  await entry.or(link).click();
}

export async function setOffline(page: Page, offline: boolean) {
  await page.context().setOffline(offline);
  const banner = page.getByText(/^Offline – /);
  await (offline ? expect(banner).toBeVisible() : expect(banner).toBeHidden());
}

/** Runs axe-core on the page as it is, in light and in dark. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const grave = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    expect(grave, colorScheme).toEqual([]);
  }
}

/** The drawn rows of every list on the page. */
export const rows = (page: Pick<Page, 'locator'>) =>
  page.locator('[data-row]:not([data-hidden] *)');

/** The same, without those in the open detail. */
export const mainRows = (page: Page) => rows(page.getByRole('main'));

/** A list's row, by its title. */
export const row = (page: Page, title: string) => rows(page).filter({ hasText: title });

/** Captures a thought on the Inbox. */
export async function capture(page: Page, title: string) {
  const input = page.getByRole('textbox', { name: 'Capture', exact: true });
  await input.fill(title);
  await input.press('Enter');
}
