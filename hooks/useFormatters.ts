import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '@/utils/formatters';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === 'pt-BR' ? 'pt-BR' : 'en';
  return useMemo(() => createFormatters(locale, t), [locale, t]);
}
