import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconButton, Row, Touchable } from '../../../components';
import { useRegion } from '../../../components/region';
import { useFormat, useSave } from '../../../hooks';
import { deleteFilter } from '../../../services/filters';
import { joinFacts, useFigureText } from '../useFigureText';

const RangeText = ({ criterion, range }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFigureText();
  const withUnit = value =>
    t('finder.amount', { value, unit: t(`finder.units.${criterion}`) });
  const write =
    { priceKrw: format.won, gapKrw: format.won, jeonseRatio: text.ratio }[
      criterion
    ] ?? withUnit;
  const ends = Object.keys(range);
  return (
    <AppText variant="small" color="soft">
      {t(`finder.range.${ends.length > 1 ? 'both' : ends[0]}`, {
        name: t(`finder.criteria.${criterion}`),
        ...Object.fromEntries(ends.map(end => [end, write(range[end])])),
      })}
    </AppText>
  );
};

const SavedFilterCard = ({ filter, onOpen, onRename }) => {
  const { t } = useTranslation();
  const { id, name, dongCode, type, criteria } = filter;
  const region = useRegion(dongCode);
  const removal = useSave(() => deleteFilter(id), {
    confirm: {
      title: t('finder.confirmDelete', { name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    },
    done: t('finder.deleted'),
  });
  return (
    <Card>
      <Row gap="xs">
        <Touchable onPress={onOpen} style={styles.words}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="small" color="muted">
            {joinFacts([
              dongCode ? region.data?.fullName : t('prices.nationwide'),
              type && t(`common.propertyType.${type}`),
            ])}
          </AppText>
          {Object.entries(criteria).map(([criterion, range]) => (
            <RangeText key={criterion} criterion={criterion} range={range} />
          ))}
        </Touchable>
        <IconButton
          icon="pencil"
          label={t('finder.rename', { name })}
          disabled={removal.disabled}
          onPress={onRename}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('finder.delete', { name })}
          disabled={removal.disabled}
          onPress={removal.save}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });

export default SavedFilterCard;
