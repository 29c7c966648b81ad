import { defineResources } from '../defineResources';

export const campaigns = defineResources(
  {
    validFor_one: 'Valid for {{count}} day',
    validFor_other: 'Valid for {{count}} days',
    rowSummary_zero: 'No vouchers issued yet',
    rowSummary_one: '{{count}} issued · {{amount}} outstanding',
    rowSummary_other: '{{count}} issued · {{amount}} outstanding',
    field: {
      label: 'Campaign',
      placeholder: 'Choose a campaign',
      required: 'Choose a campaign.',
      empty: 'No campaign is issuing today',
      emptyHint: 'A voucher comes from an active campaign that is within its dates.',
    },
  },
  {
    validFor_one: 'Vale por {{count}} dia',
    validFor_other: 'Vale por {{count}} dias',
    rowSummary_zero: 'Nenhum vale emitido ainda',
    rowSummary_one: '{{count}} emitido · {{amount}} em aberto',
    rowSummary_other: '{{count}} emitidos · {{amount}} em aberto',
    field: {
      label: 'Campanha',
      placeholder: 'Escolha uma campanha',
      required: 'Escolha uma campanha.',
      empty: 'Nenhuma campanha está emitindo hoje',
      emptyHint: 'Todo vale sai de uma campanha ativa e dentro do período.',
    },
  },
);
