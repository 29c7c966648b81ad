import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStore } from '@/contexts/RuntimeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import type { Locale, User } from '@/types/api';

const LOCALES: Locale[] = ['pt-BR', 'en'];
/** Each in its own language, so that a reader finds theirs from any other. */
const LANGUAGE_NAMES: Record<Locale, string> = { 'pt-BR': 'Português (Brasil)', en: 'English' };

interface PreferenceUpdate {
  locale?: Locale;
  emailNotificationsEnabled?: boolean;
}

export function PreferencesSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { locale } = useFormatters();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const [sentUpdate, setSentUpdate] = useState<PreferenceUpdate>({});

  const saving = useSubmit(async ({ api }, body: PreferenceUpdate) => {
    setSentUpdate(body);
    store.setAccount(await api.PATCH('/me', { body }).then(getData));
  });
  // A change shows while it is being saved, and reverts if that fails.
  const shownValues = { ...user, locale, ...(saving.isSubmitting && sentUpdate) };

  function selectLanguage(selectedLocale: Locale): void {
    setIsPickingLanguage(false);
    void saving.submit({ locale: selectedLocale });
  }

  return (
    <Section title={t('account.preferences')}>
      <RowGroup>
        <ListRow
          icon="language-outline"
          title={t('account.language')}
          subtitle={LANGUAGE_NAMES[shownValues.locale]}
          onPress={() => setIsPickingLanguage(true)}
        />
        <SwitchRow
          icon="mail-outline"
          title={t('account.notifications')}
          subtitle={t('account.notificationsHint')}
          value={shownValues.emailNotificationsEnabled}
          onChange={(emailNotificationsEnabled) => saving.submit({ emailNotificationsEnabled })}
        />
      </RowGroup>
      <Banner tone="danger" message={saving.errorMessage} />
      {isPickingLanguage && (
        <Sheet title={t('account.language')} onClose={() => setIsPickingLanguage(false)}>
          <OptionGroup label={t('account.language')}>
            {LOCALES.map((option) => (
              <OptionRow
                key={option}
                title={LANGUAGE_NAMES[option]}
                isSelected={option === locale}
                onSelect={() => selectLanguage(option)}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </Section>
  );
}
