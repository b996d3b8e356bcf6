import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, selectLanguage } from '../../locales/i18n';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const language = selectLanguage(useLocales()[0].languageCode);
  const [i18n] = useState(() => createI18n(language));

  // Android keeps the app running when the system language changes.
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
