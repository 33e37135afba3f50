import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, EmptyState, PagedList } from '../../../components';
import { useFormat } from '../../../hooks';
import ConditionsSummary from './ConditionsSummary';
import MatchCard from './MatchCard';

const renderMatch = ({ item }) => <MatchCard complex={item} />;

const MatchList = ({ query, conditions, count, onEdit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedList
      query={query}
      renderItem={renderMatch}
      header={
        <View>
          {count > 0 && (
            <AppText variant="strong">
              {t('finder.count', { count, shown: format.count(count) })}
            </AppText>
          )}
          <ConditionsSummary conditions={conditions} />
        </View>
      }
      empty={
        <EmptyState
          icon="search-outline"
          title={t('finder.none')}
          message={t('finder.noneAdvice')}
          action={{ title: t('finder.edit'), onPress: onEdit }}
        />
      }
    />
  );
};

export default MatchList;
