import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { savedFilterForm } from '../../../../domain/finder';
import {
  Body,
  Button,
  Chip,
  ChipRow,
  Form,
  IconButton,
  QueryState,
  Row,
  Screen,
  Segments,
} from '../../../components';
import { space, themedStyles } from '../../../constants/theme';
import {
  useDebounced,
  useForm,
  useFormat,
  useOffline,
  usePagedQuery,
  useUser,
} from '../../../hooks';
import { createFilter } from '../../../services/filters';
import { findComplexes } from '../../../services/prices';
import { useLastRegion } from '../../../stores/lastRegion';
import { notify } from '../../../stores/overlays';
import ConditionFields from './ConditionFields';
import { conditionsOf, sameConditions } from './conditions';
import MatchList from './MatchList';
import MatchMap from './MatchMap';
import NameSheet from './NameSheet';
import { useSavedFilters } from './useSavedFilters';

const VIEWS = ['conditions', 'list', 'map'];

const conditionsForm = savedFilterForm.omit(['name']);

const Finder = ({ navigation, start, filters }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const offline = useOffline();
  const { regionCode, type } = useLastRegion();
  const [view, setView] = useState(start ? 'list' : 'conditions');
  const [naming, setNaming] = useState(false);
  const form = useForm({
    schema: conditionsForm,
    initialValues: conditionsOf(
      start ?? { dongCode: regionCode, type, criteria: {} },
    ),
    onSubmit: () => setView('list'),
  });

  // Only typing and sliding wait to settle; a chip loads at once.
  const editing = view === 'conditions';
  const settled = useDebounced(form.values);
  const conditions = conditionsOf(editing ? settled : form.values);
  const matches = usePagedQuery(
    ['finder', conditions],
    call => findComplexes(conditions, call),
    {
      enabled: form.isValid && conditionsForm.isValidSync(conditions),
      placeholderData: editing ? keepPreviousData : undefined,
    },
  );
  const count = form.isValid ? matches.data?.pages[0].count : undefined;
  // With nothing to pin, the list says what to do next.
  const showsMap = view === 'map' && count !== 0;

  // Submitting wrong conditions shows what is wrong with them.
  const ifValid = action => (form.isValid ? action() : form.submitForm());
  const load = filter => form.resetForm({ values: conditionsOf(filter) });
  const save = async name => {
    await createFilter({ name, ...conditionsOf(form.values) });
    notify(t('finder.saved'));
  };

  return (
    <Screen
      title={t('finder.title')}
      action={
        <IconButton
          icon="refresh"
          label={t('finder.reset')}
          onPress={() => load({ ...form.values, criteria: {} })}
        />
      }
    >
      <View style={styles.controls}>
        <Segments
          label={t('finder.title')}
          options={VIEWS.map(value => ({
            value,
            label: t(`finder.views.${value}`),
          }))}
          value={view}
          onChange={next =>
            editing ? ifValid(() => setView(next)) : setView(next)
          }
        />
        <Row wrap>
          <Button
            compact
            variant="text"
            icon="bookmark-outline"
            title={t('finder.save')}
            disabled={offline}
            onPress={() => ifValid(() => setNaming(true))}
            style={styles.save}
          />
          <View style={styles.chips}>
            <ChipRow scroll>
              {filters.map(filter => (
                <Chip
                  key={filter.id}
                  title={filter.name}
                  selected={sameConditions(filter, form.values)}
                  onPress={() => load(filter)}
                />
              ))}
            </ChipRow>
          </View>
        </Row>
      </View>
      {editing && (
        <Form form={form}>
          <Body
            footer={
              <Button
                title={
                  count === undefined
                    ? t('finder.showResults')
                    : t('finder.show', { count, shown: format.count(count) })
                }
                onPress={form.submitForm}
              />
            }
          >
            <ConditionFields />
          </Body>
        </Form>
      )}
      {!editing && !showsMap && (
        <MatchList
          query={matches}
          conditions={conditions}
          count={count}
          onEdit={() => setView('conditions')}
        />
      )}
      {showsMap && <MatchMap conditions={conditions} count={count} />}
      {naming && (
        <NameSheet
          title={t('finder.save')}
          onSave={save}
          onMakeRoom={() => navigation.navigate('SavedFilters')}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
};

const FinderScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const user = useUser();
  const saved = useSavedFilters();
  const filterId = route.params?.filterId;
  return filterId && user && !saved.data ? (
    <Screen title={t('finder.title')}>
      <QueryState query={saved} />
    </Screen>
  ) : (
    <Finder
      key={filterId}
      navigation={navigation}
      filters={saved.items}
      start={saved.items.find(filter => filter.id === filterId)}
    />
  );
};

const useStyles = themedStyles(colors => ({
  controls: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  chips: { flex: 1, minWidth: '40%' },
  save: { paddingHorizontal: space.xs },
}));

export default FinderScreen;
