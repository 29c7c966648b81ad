import { defineResources } from '../defineResources';

export const issue = defineResources(
  {
    customer: {
      label: 'Customer',
      placeholder: 'E-mail or phone',
      required: 'Enter an e-mail address, or a phone with its area code.',
      matchRequired: 'Pick the customer who has this phone, or enter their e-mail.',
      pickMatch: 'Check the name and e-mail with the customer, then pick them.',
      noMatch: 'Nobody on Valinho has this phone. Ask for their e-mail instead.',
      hasAccount: '{{name}} is on Valinho',
      noAccount:
        'No account has this e-mail yet. Check the spelling: a voucher waits there until they sign in.',
    },
  },
  {
    customer: {
      label: 'Cliente',
      placeholder: 'E-mail ou telefone',
      required: 'Digite um e-mail ou um telefone com DDD.',
      matchRequired: 'Escolha o cliente deste telefone ou digite o e-mail dele.',
      pickMatch: 'Confira o nome e o e-mail com o cliente e toque para escolher.',
      noMatch: 'Ninguém no Valinho tem este telefone. Peça o e-mail do cliente.',
      hasAccount: '{{name}} já usa o Valinho',
      noAccount:
        'Este e-mail ainda não tem conta. Confira se está certo: o vale fica guardado até a pessoa entrar.',
    },
  },
);
