import { authRoutes } from './modules/auth/routes.ts';
import { businessRoutes } from './modules/businesses/routes.ts';
import { campaignRoutes } from './modules/campaigns/routes.ts';
import { customerRoutes } from './modules/customers/routes.ts';
import { dashboardRoutes } from './modules/dashboard/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { redemptionRoutes } from './modules/redemptions/routes.ts';
import { transactionRoutes } from './modules/transactions/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { voucherRoutes } from './modules/vouchers/routes.ts';
import { walletRoutes } from './modules/wallet/routes.ts';

export const ROUTE_PLUGINS = [
  authRoutes,
  businessRoutes,
  campaignRoutes,
  customerRoutes,
  dashboardRoutes,
  healthRoutes,
  redemptionRoutes,
  transactionRoutes,
  userRoutes,
  voucherRoutes,
  walletRoutes,
];
