import Keyboard from 'lucide-react-native/icons/keyboard';
import Trash from 'lucide-react-native/icons/trash-2';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '../../api/generated/limits';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import FormTextField from '../../components/form/FormTextField';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import SourceCrop from '../Original/SourceCrop';
import NameField from './NameField';

const DOUBTED_FIELDS = {
  uncertain_value: ['result'],
  decimal_point: ['result'],
  implausible_value: ['result', 'unit'],
  uncertain_name: ['name'],
  uncertain_unit: ['unit'],
  uncertain_range: ['refLow', 'refHigh'],
  flag_mismatch: ['result', 'refLow', 'refHigh'],
  unread_line: ['result'],
};

/** The open row: its crop from the page above its fields. */
export default function RowEditor({ report, index, onRemove }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');
  const { setValue } = useFormContext();
  const { valueId, lineIndex, reason, isText } = useWatch({
    name: `rows.${index}`,
  });
  const storedValue = report?.values.find(value => value.id === valueId);
  const hasCrop = Boolean(storedValue?.source) || lineIndex !== null;
  const hasTextRange =
    storedValue?.refText &&
    storedValue.refLow === null &&
    storedValue.refHigh === null;
  const getHighlightTone = field =>
    DOUBTED_FIELDS[reason]?.includes(field) ? 'discuss' : undefined;

  const renderField = (field, inputProps) => (
    <FormTextField
      name={`rows.${index}.${field}`}
      label={t(`fields.${field}`)}
      highlightTone={getHighlightTone(field)}
      inputMode={isText ? 'text' : 'decimal'}
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );

  return (
    <Card style={tw`gap-3 ${reason ? 'border-discuss' : 'border-primary'}`}>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Badge
          tone={reason ? 'discuss' : 'primary'}
          label={
            reason
              ? t(`reasons.${reason}`)
              : t(valueId ? 'row.editing' : 'row.new')
          }
          style={tw`shrink`}
        />
        <IconButton
          icon={Trash}
          size={20}
          color="muted"
          label={t('row.remove')}
          onPress={onRemove}
          style={tw`-my-2.5 -mr-3`}
        />
      </View>
      {hasCrop && (
        <SourceCrop
          reportId={report.id}
          valueId={valueId}
          lineIndex={lineIndex}
        />
      )}
      <NameField
        index={index}
        storedValue={storedValue}
        highlightTone={getHighlightTone('name')}
      />
      <Columns>
        {renderField('result', {
          maxLength: limits.ValueInput.textValue.maxLength,
        })}
        {renderField('unit', {
          inputMode: 'text',
          maxLength: limits.ValueInput.unit.maxLength,
        })}
      </Columns>
      <Columns>
        {renderField('refLow', { rules: { deps: `rows.${index}.refHigh` } })}
        {renderField('refHigh')}
      </Columns>
      {hasTextRange ? (
        <Text variant="caption" color="muted">
          {t('common:labRange', { range: storedValue.refText })}
        </Text>
      ) : null}
      {!isText && (
        <Button
          variant="link"
          icon={Keyboard}
          label={t('row.useText')}
          onPress={() => setValue(`rows.${index}.isText`, true)}
          style={tw`-my-2.5 self-start`}
        />
      )}
    </Card>
  );
}
