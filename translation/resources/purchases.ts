import { defineResources } from '../defineResources';

export const purchases = defineResources({}, {});
