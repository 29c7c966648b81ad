import { defineResources } from '../defineResources';

export const reports = defineResources({}, {});
