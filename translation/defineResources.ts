import type { Locale } from '@/types/api';

/** The English texts define the keys, and the compiler requires the same ones in Portuguese. */
export function defineResources<Texts>(en: Texts, ptBR: NoInfer<Texts>): Record<Locale, Texts> {
  return { en, 'pt-BR': ptBR };
}
