import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { createTranslator } from '../../translation';
import { openApp } from './app';
import { API_URL } from './environment';

export const LONG_NAME = 'Confeitaria e Cafeteria Nossa Senhora da Conceição Aparecida dos Montes Claros I';
export const LARGE_AMOUNT_CENTS = 9_999_999;

export const test = baseTest.extend({
  /** The app's texts in the project's language. */
  t: ({ locale }, use) => use(createTranslator(locale === 'pt-BR' ? 'pt-BR' : 'en').t),

  /** Saves screenshots/<project>/<name>.png, and fails the test on a serious accessibility violation. */
  captureScreen: ({ page }, use, { project }) =>
    use(async (name) => {
      await page.evaluate(() => document.fonts.ready);
      // Lets sheets and screen transitions finish.
      await page.waitForTimeout(500);
      await page.screenshot({ path: `screenshots/${project.name.replace('screenshots-', '')}/${name}.png` });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
      expect.soft(seriousViolations, name).toEqual([]);
    }),

  /** Captures a data screen while `apiPath` is loading, failing and unreachable, before any data is cached. */
  captureQueryStates: ({ page, t, captureScreen }, use) =>
    use(async (name, { path, user, apiPath }) => {
      const isTarget = (url) => url.origin === API_URL && url.pathname === apiPath;
      const headers = { 'access-control-allow-origin': '*' };
      const states = [
        ['loading', () => undefined, page.getByRole('progressbar')],
        [
          'error',
          (route) => route.fulfill({ status: 500, headers, json: { code: 'internal_error' } }),
          page.getByText(t('common.loadFailed')),
        ],
        ['offline', (route) => route.abort(), page.getByText(t('common.offlineHint'))],
      ];
      for (const [state, handleRoute, indicator] of states) {
        await page.route(isTarget, handleRoute);
        await openApp(page, path, user);
        await indicator.filter({ visible: true }).first().waitFor();
        await captureScreen(`${name}-${state}`);
      }
      // Leaves the app first: removing the routes lets the request that is still loading through.
      await page.goto('about:blank');
      await page.unroute(isTarget);
    }),
});
