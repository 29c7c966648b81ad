import { defineResources } from '../defineResources';

export const validate = defineResources({}, {});
