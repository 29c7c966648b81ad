import { defineResources } from '../defineResources';

export const issue = defineResources({}, {});
