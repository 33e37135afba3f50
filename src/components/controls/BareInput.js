import { TextInput } from 'react-native';
import { font } from '../../constants/font';
import { space, themedStyles, useColors } from '../../constants/theme';
import { enlargedText } from '../../utils/enlargedText';
import { useMostScale } from './BarText';

// Any larger, and an amount would not fit its field.
const MOST_SCALE = 1.5;
const FONT_SIZE = 16;

// The text box inside a field or the search box.
const BareInput = ({ style, ...props }) => {
  const styles = useStyles();
  const most = Math.min(MOST_SCALE, useMostScale(FONT_SIZE));
  return (
    <TextInput
      maxFontSizeMultiplier={most}
      placeholderTextColor={useColors().muted}
      // The box grows instead, and iOS then keeps its caret above the keyboard.
      scrollEnabled={!props.multiline}
      underlineColorAndroid="transparent"
      style={enlargedText(
        [styles.input, props.multiline && styles.multiline, style],
        most,
      )}
      {...props}
    />
  );
};

const useStyles = themedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: FONT_SIZE,
    color: colors.text,
    ...font(400),
  },
  multiline: {
    minHeight: 104,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));

export default BareInput;
