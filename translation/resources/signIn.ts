import { defineResources } from '../defineResources';

export const signIn = defineResources(
  {
    title: 'Your vouchers, always at hand',
    introduction: 'Enter your e-mail and we will send you a 6-digit code. No password needed.',
    email: 'E-mail',
    emailPlaceholder: 'you@example.com',
    sendCode: 'Send code',
    sample: {
      firstBusiness: 'Your bookstore',
      firstCampaign: 'Gift card',
      secondBusiness: 'Your favorite café',
      secondCampaign: 'Birthday treat',
    },
    code: {
      title: 'Check your e-mail',
      introduction: 'We sent a 6-digit code to {{email}}. It is valid for 10 minutes.',
      label: '6-digit code',
      submit: 'Sign in',
      resend: 'Send a new code',
      resendIn: 'Send a new code in {{seconds}} s',
      resent: 'We sent a new code. The earlier one no longer works.',
    },
  },
  {
    title: 'Seus vales, sempre à mão',
    introduction: 'Digite seu e-mail e receba um código de 6 dígitos. Não precisa de senha.',
    email: 'E-mail',
    emailPlaceholder: 'voce@exemplo.com',
    sendCode: 'Enviar código',
    sample: {
      firstBusiness: 'Sua livraria',
      firstCampaign: 'Vale-presente',
      secondBusiness: 'Seu café preferido',
      secondCampaign: 'Mimo de aniversário',
    },
    code: {
      title: 'Confira seu e-mail',
      introduction: 'Enviamos um código de 6 dígitos para {{email}}. Ele vale por 10 minutos.',
      label: 'Código de 6 dígitos',
      submit: 'Entrar',
      resend: 'Enviar novo código',
      resendIn: 'Novo código em {{seconds}} s',
      resent: 'Enviamos um novo código. O anterior não vale mais.',
    },
  },
);
