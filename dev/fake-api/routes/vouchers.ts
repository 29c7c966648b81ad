import type { FakeRoute } from '../routing';

export const voucherRoutes: FakeRoute[] = [];
