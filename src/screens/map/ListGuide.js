import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Row } from '../../components';
import { space, themedStyles } from '../../constants/theme';
import { useFormat, useStatus } from '../../hooks';

// What the pins' colours mean, what a discount is measured against, and the data's date.
const ListGuide = ({ rank }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const date = useStatus()?.data.latestDealDate;
  return (
    <View style={styles.guide}>
      <AppText variant="small" color="soft">
        {t(`map.guide.${rank}`)}{' '}
        {date && t('map.guide.date', { date: format.date(date) })}
      </AppText>
      {rank === 'average' && (
        <Row wrap>
          {['backed', 'quiet'].map(kind => (
            <Row key={kind} gap="xs">
              <View style={[styles.swatch, styles[kind]]} />
              <AppText variant="small" color="soft">
                {t(`map.legend.${kind}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  guide: { gap: space.xs, paddingHorizontal: space.sm },
  swatch: { width: 16, height: 11, borderRadius: space.xs },
  backed: { backgroundColor: colors.fill },
  quiet: {
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
}));

export default ListGuide;
