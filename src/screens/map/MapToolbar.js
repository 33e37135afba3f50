import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PROPERTY_TYPES } from '../../../domain/fields';
import {
  AppText,
  BarText,
  ChoiceChips,
  IconButton,
  Row,
} from '../../components';
import { ComplexSearchBox } from '../../components/ComplexSearch';
import { radius, space, themedStyles } from '../../constants/theme';
import { useIsShown } from '../../hooks';
import { sheetFilterCount } from './filters';
import SearchResults from './SearchResults';

// With room under it for a pin, which stands above its position.
export const TOOLBAR_HEIGHT = 132;

// Floats over the map. While it holds search text, its results cover the screen.
const MapToolbar = ({ filters, onFilters, onMoreFilters, onJump }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.md;
  const [text, setText] = useState('');
  const searching = Boolean(text.trim());
  const takesBack = useIsShown() && searching && Platform.OS === 'android';
  const filterCount = sheetFilterCount(filters);

  useEffect(() => {
    if (takesBack) {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setText('');
        return true;
      });
      return () => back.remove();
    }
  }, [takesBack]);

  const jump = (camera, spot) => {
    Keyboard.dismiss();
    setText('');
    onJump(camera, spot);
  };

  return (
    <View style={[styles.bar, searching && styles.covering, { paddingTop }]}>
      <BarText>
        <Row style={styles.inset}>
          <ComplexSearchBox
            label={t('map.search.label')}
            placeholder={t('map.search.label')}
            value={text}
            onChangeText={setText}
            style={styles.search}
          />
          {!searching && (
            <View>
              <IconButton
                variant="floating"
                icon="options-outline"
                color={filterCount ? 'link' : 'text'}
                label={t(
                  filterCount ? 'map.filters.set' : 'map.filters.title',
                  {
                    number: filterCount,
                  },
                )}
                onPress={onMoreFilters}
              />
              {filterCount > 0 && (
                <View aria-hidden style={styles.badge}>
                  <AppText
                    variant="caption"
                    color="onFill"
                    maxFontSizeMultiplier={1.2}
                  >
                    {filterCount}
                  </AppText>
                </View>
              )}
            </View>
          )}
        </Row>
      </BarText>
      {searching ? (
        <SearchResults text={text} onJump={jump} />
      ) : (
        <BarText>
          <ChoiceChips
            scroll
            floating
            label={t('map.type')}
            options={[
              { label: t('map.allTypes') },
              ...PROPERTY_TYPES.map(value => ({
                value,
                label: t(`common.propertyType.${value}`),
              })),
            ]}
            value={filters.type}
            onChange={type => onFilters({ ...filters, type })}
            style={styles.inset}
          />
        </BarText>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  covering: { bottom: 0, backgroundColor: colors.page },
  inset: { paddingHorizontal: space.md },
  search: { flex: 1 },
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 18,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
}));

export default MapToolbar;
