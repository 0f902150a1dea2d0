import { SectionList } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import CardRow from './CardRow';
import { LIST_WINDOW_PROPS } from './listWindow';
import SectionHeader from './SectionHeader';

/**
 * A virtualised list that draws each section as a titled card, with pull to refresh.
 * A section is `{ key, title, data }`, optionally with `actionLabel`, `onAction` and its own
 * `renderRow(item)`. Empty sections are left out.
 */
export default function CardSectionList({ sections, renderRow, ...listProps }) {
  const { tw } = useTheme();
  const refreshControl = useRefreshControl();

  const renderSectionHeader = ({ section }) => (
    <SectionHeader
      title={section.title}
      actionLabel={section.actionLabel}
      onAction={section.onAction}
      style={tw`pb-3 pt-4`}
    />
  );

  const renderItem = ({ item, index, section }) => (
    <CardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
      {(section.renderRow ?? renderRow)(item)}
    </CardRow>
  );

  return (
    <SectionList
      sections={sections.filter(section => section.data.length > 0)}
      renderSectionHeader={renderSectionHeader}
      renderItem={renderItem}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      {...LIST_WINDOW_PROPS}
      refreshControl={refreshControl}
      contentContainerStyle={tw`grow px-4 pb-4 pt-1`}
      {...listProps}
    />
  );
}
