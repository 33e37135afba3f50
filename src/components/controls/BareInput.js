import { TextInput } from 'react-native';
import { font } from '../../constants/font';
import { space, themedStyles, useColors } from '../../constants/theme';

// The text box inside a field or the search box.
const BareInput = ({ style, ...props }) => {
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={useColors().muted}
      // The box grows instead, and iOS then keeps its caret above the keyboard.
      scrollEnabled={!props.multiline}
      underlineColorAndroid="transparent"
      style={[styles.input, props.multiline && styles.multiline, style]}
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
