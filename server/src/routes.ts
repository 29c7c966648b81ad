import { accountRoutes } from './modules/accounts/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { businessRoutes } from './modules/businesses/routes.ts';
import { campaignRoutes } from './modules/campaigns/routes.ts';
import { customerRoutes } from './modules/customers/routes.ts';
import { dashboardRoutes } from './modules/dashboard/routes.ts';
import { exportRoutes } from './modules/exports/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { memberRoutes } from './modules/members/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { purchaseRoutes } from './modules/purchases/routes.ts';
import { redemptionRoutes } from './modules/redemptions/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { transactionRoutes } from './modules/transactions/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { voucherRoutes } from './modules/vouchers/routes.ts';
import { walletRoutes } from './modules/wallet/routes.ts';

export const ROUTE_PLUGINS = [
  accountRoutes,
  authRoutes,
  businessRoutes,
  campaignRoutes,
  customerRoutes,
  dashboardRoutes,
  exportRoutes,
  healthRoutes,
  importRoutes,
  memberRoutes,
  notificationRoutes,
  purchaseRoutes,
  redemptionRoutes,
  reportRoutes,
  transactionRoutes,
  userRoutes,
  voucherRoutes,
  walletRoutes,
];
