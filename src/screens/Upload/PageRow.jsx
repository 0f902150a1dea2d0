import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import CardRow from '../../components/CardRow';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import Thumbnail from './Thumbnail';

/** One photo. The pages of a report together draw one card. */
export default function PageRow({
  file,
  reportNumber,
  pageNumber,
  pageCount,
  onEnlarge,
  onToggleBoundary,
  onMoveUp,
  onRemove,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');
  const startsReport = pageNumber === 1;
  const hasPreviousPhoto = reportNumber > 1 || !startsReport;
  const title = t('group.report', { reportNumber });
  const subtitle = t('group.page', { pageNumber, pageCount });
  const describeAction = label => `${label}: ${title}, ${subtitle}`;
  const boundaryLabel = t(startsReport ? 'group.join' : 'group.separate');

  return (
    <View style={startsReport && tw`pt-3`}>
      <CardRow isFirst={startsReport} isLast={pageNumber === pageCount}>
        <View style={tw`flex-row items-center gap-3 py-3 pl-3 pr-1`}>
          <Touchable
            aria-label={describeAction(t('group.enlarge'))}
            onPress={onEnlarge}
          >
            <Thumbnail uri={file.uri} width={72} />
          </Touchable>
          <View style={tw`flex-1 items-start gap-0.5`}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
            {hasPreviousPhoto && (
              <Button
                variant="link"
                icon={startsReport ? Link : Unlink}
                label={boundaryLabel}
                aria-label={describeAction(boundaryLabel)}
                onPress={onToggleBoundary}
                style={tw`max-w-full`}
              />
            )}
          </View>
          <View>
            {hasPreviousPhoto && (
              <IconButton
                icon={ArrowUp}
                size={20}
                color="muted"
                label={describeAction(t('group.moveUp'))}
                onPress={onMoveUp}
              />
            )}
            <IconButton
              icon={Trash}
              size={20}
              color="muted"
              label={describeAction(t('actions.remove'))}
              onPress={onRemove}
            />
          </View>
        </View>
      </CardRow>
    </View>
  );
}
