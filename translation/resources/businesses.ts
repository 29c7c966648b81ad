import { defineResources } from '../defineResources';

export const businesses = defineResources(
  {
    name: 'Business name',
    nameHint: 'Customers see it on every voucher.',
    taxId: 'CPF or CNPJ (optional)',
    timezone: 'Time zone',
    timezoneHint: 'Sets when your day ends. It cannot change after the first voucher.',
    timezoneFixed: 'Fixed since the first voucher, so that past days and expiry dates never shift.',
    timezones: {
      brasilia: { title: 'Brasília time', regions: 'Most of Brazil' },
      amazon: { title: 'Amazon time', regions: 'AM, MS, MT, RO and RR' },
      acre: { title: 'Acre time', regions: 'AC and the southwest of AM' },
      noronha: { title: 'Noronha time', regions: 'Fernando de Noronha' },
    },
    create: {
      title: 'Create business',
      heading: 'Issue your own vouchers',
      introduction: 'Your business gets its own profile. Your wallet stays as it is.',
    },
    settings: {
      title: 'Business settings',
      saved: 'Changes saved.',
    },
    errorReasons: {
      invalid_tax_id: 'This is not a valid CPF or CNPJ. Check each character.',
      timezone_fixed: 'A voucher has been issued, so the time zone can no longer change.',
    },
  },
  {
    name: 'Nome do estabelecimento',
    nameHint: 'Os clientes veem este nome em todos os vales.',
    taxId: 'CPF ou CNPJ (opcional)',
    timezone: 'Fuso horário',
    timezoneHint: 'Define quando o seu dia vira. Não muda depois do primeiro vale.',
    timezoneFixed: 'Fixo desde o primeiro vale, para que dias passados e vencimentos não mudem.',
    timezones: {
      brasilia: { title: 'Brasília', regions: 'A maior parte do Brasil' },
      amazon: { title: 'Amazonas', regions: 'AM, MS, MT, RO e RR' },
      acre: { title: 'Acre', regions: 'AC e sudoeste do AM' },
      noronha: { title: 'Noronha', regions: 'Fernando de Noronha' },
    },
    create: {
      title: 'Criar estabelecimento',
      heading: 'Emita seus vales',
      introduction: 'Seu estabelecimento ganha um perfil próprio. Sua carteira fica como está.',
    },
    settings: {
      title: 'Estabelecimento',
      saved: 'Alterações salvas.',
    },
    errorReasons: {
      invalid_tax_id: 'Este CPF ou CNPJ não é válido. Confira cada caractere.',
      timezone_fixed: 'Já existe um vale emitido, então o fuso horário não pode mais mudar.',
    },
  },
);
