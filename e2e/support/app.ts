import { expect } from '@playwright/test';
import { readSignInCode } from './api';
import { API_URL } from './environment';

/** Opens the app at `path`. With `user`, it starts signed in, in the business profile if `user` has one. */
export async function openApp(page, path, user) {
  const storedItems = user && {
    'secure.sessionToken': user.token,
    'v1.session': JSON.stringify({
      account: await user.get('/me'),
      profileId: user.businessId ?? 'customer',
      revokedBusinessName: null,
    }),
  };
  await page.addInitScript(
    ([apiUrl, items]) => {
      globalThis.VALINHO_API_URL = apiUrl;
      // Once per session, so that a reload is a cold start with whatever the app has stored.
      const marker = `installed.${items['secure.sessionToken']}`;
      if (sessionStorage.getItem(marker)) return;
      sessionStorage.setItem(marker, 'true');
      localStorage.clear();
      for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
    },
    [API_URL, storedItems ?? {}],
  );
  await page.goto(path);
}

/** Matches only what is on top: screens lower in the stack stay in the DOM. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function signInByCode(page, email) {
  await fillField(page, 'E-mail', email);
  await pressControl(page, 'Send code');
  await expect(findText(page, 'Check your e-mail')).toBeVisible();
  await fillField(page, '6-digit code', await readSignInCode(email));
}

export function scrollToText(page, text) {
  return findText(page, text).evaluate((element) => element.scrollIntoView());
}
