import { defineResources } from '../defineResources';

export const businessVouchers = defineResources({}, {});
