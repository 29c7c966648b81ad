import { defineResources } from '../defineResources';

export const dashboard = defineResources({}, {});
