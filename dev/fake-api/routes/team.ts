import type { FakeRoute } from '../routing';

export const teamRoutes: FakeRoute[] = [];
