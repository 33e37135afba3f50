import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  LoadingState,
  MenuRow,
  Note,
  PagedList,
  SearchBox,
  Sheet,
} from '../../../../components';
import { space } from '../../../../constants/theme';
import { useFormat, usePagedQuery } from '../../../../hooks';
import { errorText } from '../../../../i18n/errorText';
import { fetchAssessedUnits } from '../../../../services/jeonseChecks';
import { notifyFailure } from '../../../../stores/overlays';
import { unitName } from '../useCheckWords';

const MOST_WITHOUT_SEARCH = 12;

const matching = (units, typed) => {
  const words = typed.toUpperCase().match(/[^\s동-]+동?/g) ?? [];
  return units.filter(unit =>
    words.every(word => unitName(unit).toUpperCase().includes(word)),
  );
};

const UnitSheet = ({ result, onApply, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [applying, setApplying] = useState(false);
  const query = usePagedQuery(
    ['assessedUnits', result.addressKey, result.areaM2],
    call => fetchAssessedUnits(result, call),
    { meta: { persist: false } },
  );

  const choose = async unitKey => {
    setApplying(true);
    try {
      await onApply({ unitKey });
    } catch (error) {
      setApplying(false);
      notifyFailure(errorText(error));
    }
  };

  const renderUnit = ({ item }) => (
    <MenuRow
      title={unitName(item)}
      caption={[
        format.exactWon(item.priceKrw),
        format.m2(item.areaM2),
        item.buildingName,
      ]
        .filter(Boolean)
        .join(' · ')}
      trailingIcon={item.unitKey === result.unitKey ? 'checkmark' : undefined}
      onPress={() => choose(item.unitKey)}
    />
  );

  return (
    <Sheet visible title={t('jeonse.unit.title')} onClose={onClose}>
      <Note style={styles.above}>{t('jeonse.noPrice.reason.notHousing')}</Note>
      {query.items.length > MOST_WITHOUT_SEARCH && (
        <SearchBox
          label={t('jeonse.unit.search')}
          value={typed}
          onChangeText={setTyped}
          style={styles.above}
        />
      )}
      {applying ? (
        <LoadingState />
      ) : (
        <PagedList
          query={{ ...query, items: matching(query.items, typed) }}
          keyExtractor={unit => unit.unitKey}
          renderItem={renderUnit}
          header={
            result.unit && (
              <Button
                compact
                variant="secondary"
                title={t('jeonse.unit.unsure')}
                onPress={() => choose(null)}
              />
            )
          }
          empty={<EmptyState compact title={t('jeonse.unit.none')} />}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  above: { marginHorizontal: space.gutter, marginTop: space.sm },
});

export default UnitSheet;
