import { defineResources } from '../defineResources';

export const imports = defineResources({}, {});
