import { TextInput } from 'react-native';
import { font } from '../../constants/font';
import {
  MAX_FONT_SCALE,
  space,
  themedStyles,
  useColors,
} from '../../constants/theme';
import { enlargedText } from '../../utils/enlargedText';

// The text box inside a field or the search box.
const BareInput = ({
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={useColors().muted}
      // The box grows instead, and iOS then keeps its caret above the keyboard.
      scrollEnabled={!props.multiline}
      underlineColorAndroid="transparent"
      style={enlargedText(
        [styles.input, props.multiline && styles.multiline, style],
        maxFontSizeMultiplier,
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
    fontSize: 16,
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
