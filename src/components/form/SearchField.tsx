import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {ThemedTextInput} from './ThemedTextInput';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  query,
  onChange,
}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center rounded-full bg-surface pl-4 pr-1">
      <Icon name="search" size={20} color="textSecondary" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-control min-w-0 flex-1 px-2.5"
      />
      {query !== '' && (
        <IconButton
          variant="plain"
          icon="closeCircle"
          label={t('search.clearText')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
