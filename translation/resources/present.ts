import { defineResources } from '../defineResources';

export const present = defineResources({}, {});
