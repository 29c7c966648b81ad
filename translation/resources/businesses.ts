import { defineResources } from '../defineResources';

export const businesses = defineResources({}, {});
