import type { FakeRoute } from '../routing';

export const purchaseRoutes: FakeRoute[] = [];
