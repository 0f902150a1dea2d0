import FileBraces from 'lucide-react-native/icons/file-braces';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareAccountExport } from '../../store/accountExport';
import { selectUnsentCount } from '../../store/unsent';

const CONTENT_ICONS = { tables: Table, originals: FileText, json: FileBraces };

export default function ExportScreen() {
  const { t } = useTranslation('privacy');
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const { run, isLoading, error } = useAsyncAction(() =>
    dispatch(shareAccountExport()),
  );

  return (
    <Screen
      title={t('export.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            icon={Share}
            label={t(isLoading ? 'export.preparing' : 'export.action')}
            isLoading={isLoading}
            onPress={run}
          />
        </>
      }
    >
      <Text color="muted">{t('export.message')}</Text>
      <CardList>
        {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`export.${name}.title`)}
            subtitle={t(`export.${name}.text`)}
          />
        ))}
      </CardList>
      <Notice message={t('export.warning')} />
      {unsentCount > 0 && (
        <Notice tone="outside" message={t('export.unsent')} />
      )}
    </Screen>
  );
}
