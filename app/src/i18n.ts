import '@/platform/plural-rules';
import { defineStrings, i18n, type Translate } from '@portal/domain/strings';
import { useTranslation } from 'react-i18next';

/** Registers a component's English strings and returns a hook that translates them. */
export function createStringsHook<Strings extends Record<string, string>>(
  namespace: string,
  strings: Strings,
): () => Translate<Strings> {
  const qualifiedNamespace = `app/${namespace}`;
  defineStrings(qualifiedNamespace, strings);
  return function useStrings() {
    return useTranslation(qualifiedNamespace, { i18n, useSuspense: false }).t;
  };
}
