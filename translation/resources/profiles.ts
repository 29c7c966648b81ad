import { defineResources } from '../defineResources';

export const profiles = defineResources({}, {});
