import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { rememberRegion } from '../../services/regions';
import {
  Body,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Icon,
  QueryState,
  Sheet,
  AppText,
} from '..';
import RegionGrid from './RegionGrid';
import { useRegion, useRegionsIn } from './useRegions';

const LEVELS = ['province', 'district', 'dong'];

// Walks province → district → dong, starting beside the last of `chosen`.
// While `full`, only the chosen dongs can be pressed.
const RegionSheet = ({
  title,
  chosen,
  anyLevel,
  full,
  footer,
  onPick,
  onClose,
}) => {
  const { t } = useTranslation();
  const [startCode] = useState(chosen[chosen.length - 1]);
  const start = useRegion(startCode);
  const [walked, setWalked] = useState(null);
  const trail = walked ?? start.data?.ancestors ?? [];
  const parent = trail[trail.length - 1];
  const regions = useRegionsIn(parent?.code);
  const isChosen = ({ code }) => chosen.includes(code);

  const pick = (region, ancestors) => {
    rememberRegion({ ...region, ancestors });
    onPick(region);
  };
  const open = region =>
    region.level === 'dong'
      ? pick(region, trail)
      : setWalked([...trail, region]);

  return (
    <Sheet visible title={title} onClose={onClose}>
      <ChipRow style={styles.trail}>
        {trail.map(({ code, name }, depth) => (
          <Fragment key={code}>
            <Chip
              title={name}
              label={t('region.change', { name })}
              onPress={() => setWalked(trail.slice(0, depth))}
            />
            <Icon name="chevron-forward" size={14} color="muted" />
          </Fragment>
        ))}
        <AppText aria-live="polite" variant="strong" color="link">
          {t(`region.levels.${LEVELS[trail.length]}`)}
        </AppText>
      </ChipRow>
      <Body key={parent?.code} footer={footer} contentStyle={styles.list}>
        {anyLevel && parent && (
          <Button
            variant="secondary"
            title={t('region.whole', { name: parent.name })}
            onPress={() => pick(parent, trail.slice(0, -1))}
          />
        )}
        <QueryState query={regions}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon="map-outline"
                title={t('region.none')}
                message={t('region.noneDetail')}
              />
            ) : (
              <RegionGrid
                regions={items}
                isChosen={isChosen}
                isDisabled={region =>
                  full && region.level === 'dong' && !isChosen(region)
                }
                onPress={open}
              />
            )
          }
        </QueryState>
      </Body>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  trail: {
    minHeight: 44,
    alignContent: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.gutter,
  },
  list: { paddingTop: space.sm },
});

export default RegionSheet;
