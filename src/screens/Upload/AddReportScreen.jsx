import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardRow from '../../components/CardRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SectionHeader from '../../components/SectionHeader';
import { useTheme } from '../../context/ThemeContext';
import { selectUploadItems } from '../../store/uploads/selectors';
import { dismissFinishedUploads } from '../../store/uploads/thunks';
import RemainingReportsNotice from '../Paywall/RemainingReportsNotice';
import CaptureProblemNotice from './CaptureProblemNotice';
import CaptureTips from './CaptureTips';
import SourceChoices from './SourceChoices';
import UploadRow from './UploadRow';
import { useCapture } from './useCapture';

/** With the `replacedReportId` parameter, the next capture is a retake of that report. */
export default function AddReportScreen({ navigation, route }) {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');
  const dispatch = useDispatch();
  const items = useSelector(selectUploadItems);
  const replacedReportId = route.params?.replacedReportId;
  const capture = useCapture(replacedReportId);
  const readyCount = items.filter(
    ({ report }) => report?.status === 'ready',
  ).length;

  useEffect(() => () => dispatch(dismissFinishedUploads()), [dispatch]);

  const retake = reportId => {
    navigation.setParams({ replacedReportId: reportId });
    capture.scan(reportId);
  };

  const header = (
    <View style={tw`gap-3 pb-3`}>
      {replacedReportId && (
        <Notice
          message={t('retake.message')}
          actionLabel={t('retake.cancel')}
          onAction={() => navigation.setParams({ replacedReportId: undefined })}
        />
      )}
      <CaptureProblemNotice problem={capture.problem} />
      <SourceChoices
        isDisabled={capture.isBusy}
        onScan={() => capture.scan(replacedReportId)}
        onPickPhotos={capture.pickPhotos}
        onPickPdfs={capture.pickPdfs}
      />
      <RemainingReportsNotice />
      {items.length > 0 && (
        <SectionHeader
          title={t('list.title')}
          caption={t('list.progress', { readyCount, totalCount: items.length })}
        />
      )}
    </View>
  );

  return (
    <Screen title={t('common:addReport')} showsProfile isScrollable={false}>
      <ScreenList
        data={items}
        keyExtractor={({ upload }) => upload.id}
        header={header}
        footer={
          <Button
            variant="link"
            icon={PenLine}
            label={t('reports:enterByHand')}
            onPress={() => navigation.navigate('Review')}
            style={tw`mt-2 self-center`}
          />
        }
        emptyState={<CaptureTips />}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
            <UploadRow
              upload={item.upload}
              report={item.report}
              onRetake={retake}
            />
          </CardRow>
        )}
      />
    </Screen>
  );
}
