import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Row } from '../../components';
import { space, themedStyles } from '../../constants/theme';

const PinLegend = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap style={styles.legend}>
      {['backed', 'quiet'].map(kind => (
        <Row key={kind} gap="xs">
          <View style={[styles.swatch, styles[kind]]} />
          <AppText variant="small" color="soft">
            {t(`map.legend.${kind}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  legend: { paddingHorizontal: space.sm },
  swatch: { width: 16, height: 11, borderRadius: space.xs },
  backed: { backgroundColor: colors.fill },
  quiet: {
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
}));

export default PinLegend;
