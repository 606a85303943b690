import { useTranslation } from '@Hooks/useTranslation';
import { textMatcher } from '@planner/core/text/userText';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Checkbox } from './Form/Checkbox';
import { SearchField } from './SearchField';
import type { Option } from './Segmented';

const LIST_HEIGHT = 400;

interface Props {
  title: string;
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
  /** Also called before a choice is reported. */
  onClose: () => void;
}

/** A dialog for choosing from a list that is too long to scroll through. */
export function OptionSearch({ title, options, value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = textMatcher(query);
  const found = options
    .filter(({ label }) => matches(label))
    .sort((first, second) => Number(second.value === value) - Number(first.value === value));

  return (
    <Dialog title={title} onClose={onClose} scrolls={false}>
      <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      <FlatList
        data={found}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={<AppText tone="muted">{t('common.noMatches')}</AppText>}
        renderItem={({ item }) => (
          <Checkbox
            role="radio"
            label={item.label}
            value={item.value === value}
            onChange={() => {
              onClose();
              if (item.value !== value) onChange(item.value);
            }}
          />
        )}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { height: LIST_HEIGHT, flexShrink: 1 } });
