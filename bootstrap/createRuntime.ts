import { observe } from '@legendapp/state';
import type { Runtime } from '@/contexts/RuntimeContext';
import type { Services } from '@/services/types';
import { createStore } from '@/store/createStore';
import { createTranslator } from '@/translation';

export function createRuntime(services: Services): Runtime {
  const store = createStore(services);
  const getLocale = () => store.session$.account.get()?.user.locale ?? services.deviceLocale;
  const i18n = createTranslator(getLocale());
  observe(getLocale, ({ value: locale }) => {
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  });
  // Shared files hold personal data, so none outlives the session.
  observe(() => {
    if (store.session$.account.get() === null) services.files.deleteSharedFiles();
  });
  return { services, store, i18n };
}
