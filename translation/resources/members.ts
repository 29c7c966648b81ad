import { defineResources } from '../defineResources';

export const members = defineResources({}, {});
