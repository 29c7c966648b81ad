import { createVoucherScenario } from './api';
import { openApp } from './app';
import { API_URL } from './environment';

function repeatFirstItem(page, itemCount) {
  const items = Array.from({ length: itemCount }, (_, itemIndex) => ({
    ...page.items[0],
    id: `item-${itemIndex}`,
  }));
  return { data: { ...page, items }, updatedAt: Date.now() };
}

/** Leaves `page` signed in, with a cache of the given size and a server that never answers. */
export async function installCachedWallet(page, { voucherCount, activityRowCount }) {
  const { customer } = await createVoucherScenario();
  const cache = {
    'wallet:active': repeatFirstItem(await customer.get('/vouchers'), voucherCount),
    activity: repeatFirstItem(await customer.get('/activity'), activityRowCount),
  };
  await page.route(`${API_URL}/**`, () => undefined);
  await openApp(page, '/wallet', customer);
  await page.getByRole('progressbar').waitFor();
  await page.evaluate((json) => localStorage.setItem('v1.queries', json), JSON.stringify(cache));
}

export function findTickets(page) {
  return page.getByRole('button', { name: /^Café Aurora, Birthday treat/ });
}

export function findActivityRows(page) {
  return page.getByText(/^Received · /);
}
