import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { findLimitError } from '../../store/uploads/limits';
import {
  groupPages,
  movePageUp,
  removePage,
  setAllBoundaries,
  toggleBoundary,
} from './pageGroups';
import PagePreviewSheet from './PagePreviewSheet';
import PageRow from './PageRow';
import { useStagedBatch } from './useStagedBatch';

function listRows(reports) {
  return reports.flatMap((files, reportIndex) =>
    files.map((file, pageIndex) => ({
      file,
      reportNumber: reportIndex + 1,
      pageNumber: pageIndex + 1,
      pageCount: files.length,
    })),
  );
}

function getGrouping(reportCount, pageCount) {
  if (reportCount === pageCount) {
    return 'separate';
  }
  return reportCount === 1 ? 'one' : null;
}

/** Sorts the photos of the `files` parameter into reports. */
export default function GroupPagesScreen({ navigation, route }) {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');
  const { files } = route.params;
  const { submit, isSubmitted } = useStagedBatch(files);
  const [pages, setPages] = useState(() =>
    files.map(file => ({ file, startsReport: true })),
  );
  const [preview, setPreview] = useState({ isVisible: false });
  const reports = groupPages(pages);
  const limitError = reports.map(findLimitError).find(Boolean);

  const header = (
    <View style={tw`gap-3`}>
      <Text color="muted">{t('group.intro')}</Text>
      <SegmentedControl
        label={t('group.title')}
        options={[
          { value: 'one', label: t('group.allOne') },
          { value: 'separate', label: t('group.allSeparate') },
        ]}
        value={getGrouping(reports.length, pages.length)}
        onChange={grouping =>
          setPages(setAllBoundaries(pages, grouping === 'separate'))
        }
      />
    </View>
  );

  const footer = (
    <>
      <ErrorNotice error={limitError && { code: limitError }} />
      <Button
        label={t('group.submit', { count: reports.length })}
        isLoading={isSubmitted}
        isDisabled={Boolean(limitError)}
        onPress={() => submit({ source: 'photo', reports })}
      />
    </>
  );

  return (
    <Screen
      title={t('group.title')}
      showsProfile
      isScrollable={false}
      footer={footer}
    >
      <ScreenList
        data={listRows(reports)}
        keyExtractor={({ file }) => file.uri}
        refreshControl={undefined}
        initialRowCount={6}
        header={header}
        renderItem={({ item, index }) => (
          <PageRow
            {...item}
            onEnlarge={() => setPreview({ ...item, isVisible: true })}
            onToggleBoundary={() => setPages(toggleBoundary(pages, index))}
            onMoveUp={() => setPages(movePageUp(pages, index))}
            onRemove={() =>
              pages.length > 1
                ? setPages(removePage(pages, index))
                : navigation.goBack()
            }
          />
        )}
      />
      <PagePreviewSheet
        {...preview}
        onClose={() => setPreview({ ...preview, isVisible: false })}
      />
    </Screen>
  );
}
