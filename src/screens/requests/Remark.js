import { View } from 'react-native';
import { AppText } from '../../components';
import { radius, space, themedStyles } from '../../constants/theme';

// What a seeker or an agent wrote, set apart from the app's own words.
const Remark = ({ text }) => {
  const styles = useStyles();
  return (
    Boolean(text) && (
      <View style={styles.remark}>
        <AppText>{text}</AppText>
      </View>
    )
  );
};

const useStyles = themedStyles(colors => ({
  remark: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
}));

export default Remark;
