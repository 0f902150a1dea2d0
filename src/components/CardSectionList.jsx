import { useTheme } from '../context/ThemeContext';
import CardRow from './CardRow';
import ScreenList from './ScreenList';
import SectionHeader from './SectionHeader';

function flattenSection(section) {
  const rows = section.data.map((row, rowIndex) => ({
    key: `${section.key}/${row.id ?? rowIndex}`,
    section,
    rowIndex,
  }));
  return rows.length > 0 ? [{ key: section.key, section }, ...rows] : [];
}

/**
 * A ScreenList that draws each section as a titled card. A section is `{ key, title, data }`,
 * optionally with `actionLabel`, `onAction` and its own `renderRow(item)`. Empty sections are left out.
 */
export default function CardSectionList({ sections, renderRow, ...listProps }) {
  const { tw } = useTheme();

  const renderItem = ({ item: { section, rowIndex } }) =>
    rowIndex === undefined ? (
      <SectionHeader
        title={section.title}
        actionLabel={section.actionLabel}
        onAction={section.onAction}
        style={tw`pb-3 pt-4`}
      />
    ) : (
      <CardRow
        isFirst={rowIndex === 0}
        isLast={rowIndex === section.data.length - 1}
      >
        {(section.renderRow ?? renderRow)(section.data[rowIndex])}
      </CardRow>
    );

  return (
    <ScreenList
      data={sections.flatMap(flattenSection)}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
