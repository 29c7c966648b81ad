import { defineResources } from '../defineResources';

export const account = defineResources({}, {});
