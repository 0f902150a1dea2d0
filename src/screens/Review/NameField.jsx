import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearchAnalytesQuery } from '../../api/generated/endpoints';
import { limits } from '../../api/generated/limits';
import CardList from '../../components/CardList';
import TextField from '../../components/form/TextField';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 250;
const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

/** A row's name, with suggestions from the catalog while it is typed. Any name is accepted. */
export default function NameField({ index, storedValue, highlightTone }) {
  const { tw } = useTheme();
  const { t, i18n } = useTranslation('review');
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: `rows.${index}.name` });
  const [typedName, setTypedName] = useState('');
  const query = useDebouncedValue(typedName.trim(), SEARCH_DELAY_MS);
  const isSearching = typedName !== '' && query.length >= MIN_QUERY_LENGTH;
  const { data, isError } = useSearchAnalytesQuery(
    { query, language: i18n.language },
    { skip: !isSearching },
  );
  const suggestions =
    isSearching && data && !isError ? data.slice(0, MAX_SUGGESTION_COUNT) : [];
  const isRenamedByCatalog =
    field.value === storedValue?.printedName &&
    field.value !== storedValue.displayName;

  const changeName = (name, analyteCode) => {
    field.onChange(name);
    setValue(`rows.${index}.analyteCode`, analyteCode, { shouldDirty: true });
    setTypedName(analyteCode ? '' : name);
  };

  return (
    <View style={tw`gap-1.5`}>
      <TextField
        ref={field.ref}
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        hint={
          isRenamedByCatalog
            ? t('fields.matchedAs', { name: storedValue.displayName })
            : undefined
        }
        error={fieldState.error?.message}
        highlightTone={highlightTone}
        value={field.value}
        maxLength={limits.ValueInput.name.maxLength}
        autoCorrect={false}
        onChangeText={name => changeName(name, null)}
        onBlur={field.onBlur}
      />
      {suggestions.length > 0 && (
        <CardList>
          {suggestions.map(({ code, displayName }) => (
            <ListRow
              key={code}
              leading={<Icon icon={Search} color="muted" size={16} />}
              title={displayName}
              trailing={null}
              onPress={() => changeName(displayName, code)}
              style={tw`px-3 py-2`}
            />
          ))}
        </CardList>
      )}
    </View>
  );
}
