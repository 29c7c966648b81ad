import type { FakeRoute } from '../routing';

export const accountRoutes: FakeRoute[] = [];
