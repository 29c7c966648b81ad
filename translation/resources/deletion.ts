import { defineResources } from '../defineResources';

export const deletion = defineResources({}, {});
