import { defineResources } from '../defineResources';

export const campaigns = defineResources({}, {});
