import { RADII } from '@portal/domain/design-tokens';
import { cleanLine } from '@portal/domain/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { IconButton } from '@/ui/button';
import { SearchInput } from '@/ui/form/search-input';
import { Stack, useCardStyle } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import { useDebouncedValue } from '@/ui/use-debounced-value';

const MIN_SUGGESTED_LENGTH = 2;

const useStrings = createStringsHook('keywordBox', {
  label: 'Job title, skill, company or place',
  clear: 'Clear the search',
  submit: 'Search for “{{keyword}}”',
  suggestions: 'Suggestions',
});

function Suggestions({
  keyword,
  onSelect,
}: {
  keyword: string;
  onSelect: (keyword: string) => void;
}): ReactNode {
  const t = useStrings();
  const debouncedKeyword = useDebouncedValue(keyword);
  const { data: suggestions } = useQuery(
    trpc.search.suggest.queryOptions(
      { keyword: debouncedKeyword },
      {
        enabled: debouncedKeyword.length >= MIN_SUGGESTED_LENGTH,
        placeholderData: keepPreviousData,
        // Keeps suggestions out of the offline cache, where they would displace jobs.
        gcTime: 0,
      },
    ),
  );
  return (
    <ScrollView
      role="group"
      aria-label={t('suggestions')}
      keyboardShouldPersistTaps="handled"
      style={[useCardStyle(), styles.suggestions]}
    >
      <MenuRow
        label={t('submit', { keyword })}
        icon={Search}
        color="primary"
        onPress={() => onSelect(keyword)}
      />
      {suggestions?.map((suggestion) => (
        <MenuRow
          key={suggestion}
          label={suggestion}
          icon={Search}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

interface KeywordBoxProps {
  keyword: string;
  onSubmit: (keyword: string) => void;
}

/** A search box that suggests titles while its text differs from the submitted `keyword`. */
export function KeywordBox({ keyword, onSubmit }: KeywordBoxProps): ReactNode {
  const t = useStrings();
  // A draft belongs to one keyword, so a link or Back that changes the keyword discards it.
  const [draft, setDraft] = useState<{ text: string; keyword: string }>();
  const text = draft?.keyword === keyword ? draft.text : keyword;
  const typedKeyword = cleanLine(text);

  function submitKeyword(newKeyword: string): void {
    setDraft(undefined);
    onSubmit(newKeyword);
    if (newKeyword !== '') Keyboard.dismiss();
  }

  return (
    <Stack gap={4} style={styles.container}>
      <View>
        <SearchInput
          label={t('label')}
          value={text}
          style={text !== '' && styles.clearableInput}
          onChangeText={(newText) =>
            newText === '' ? submitKeyword('') : setDraft({ text: newText, keyword })
          }
          onSubmitEditing={() => submitKeyword(typedKeyword)}
        />
        {text !== '' && (
          <View style={styles.clear}>
            <IconButton
              label={t('clear')}
              icon={X}
              color="textMuted"
              onPress={() => submitKeyword('')}
            />
          </View>
        )}
      </View>
      {typedKeyword !== '' && typedKeyword !== keyword && (
        <Suggestions keyword={typedKeyword} onSelect={submitKeyword} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, paddingHorizontal: 16, paddingBottom: 4 },
  clearableInput: { paddingEnd: 44 },
  clear: { position: 'absolute', right: 0, top: 0, bottom: 0, justifyContent: 'center' },
  suggestions: { padding: 4, borderRadius: RADII.control },
});
