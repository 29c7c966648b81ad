import type { FakeRoute } from '../routing';

export const campaignRoutes: FakeRoute[] = [];
