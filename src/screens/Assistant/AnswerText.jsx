import { View } from 'react-native';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

const BULLET = '• ';
const NO_BREAK_SPACE = '\u00a0';

const escapePattern = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Returns the parts of `text`; those at odd indexes are highlights. */
function splitAtHighlights(text, highlights) {
  if (highlights.length === 0) {
    return [text];
  }
  // The whole number is taken, so that "1 mg" does not set the end of "11 mg" in bold.
  const alternatives = highlights.map(escapePattern).join('|');
  return text.split(new RegExp(`((?:\\d[\\d.,]*)?(?:${alternatives}))`));
}

function Line({ text, highlights, style }) {
  return (
    <Text selectable style={style}>
      {splitAtHighlights(text, highlights).map((part, index) =>
        index % 2 === 1 ? (
          <Text key={index} variant="bodyStrong">
            {part.replace(' ', NO_BREAK_SPACE)}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

/** An answer's paragraphs and bulleted lines. Its text is plain: nothing in it is markup. */
export default function AnswerText({ text, highlights }) {
  const { tw } = useTheme();

  return (
    <View style={tw`gap-2`}>
      {text.split(/\n+/).map((line, index) =>
        line.startsWith(BULLET) ? (
          <View key={index} style={tw`-mt-1 flex-row gap-2`}>
            <Text aria-hidden color="muted">
              {BULLET.trim()}
            </Text>
            <Line
              text={line.slice(BULLET.length)}
              highlights={highlights}
              style={tw`shrink`}
            />
          </View>
        ) : (
          <Line key={index} text={line} highlights={highlights} />
        ),
      )}
    </View>
  );
}
