import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Row, Tag } from '../../components';
import { useFormat } from '../../hooks';
import Remark from './Remark';
import { useRequestWords } from './useRequestWords';

const STATUS_TONES = { open: 'info', matched: 'safe', closed: 'neutral' };

// A request's conditions, for the inside of a card.
const RequestSummary = ({ request }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, dongs, budget, area, rooms } = useRequestWords(request);
  const { status } = request;
  return (
    <>
      <Row spread wrap>
        <Tag
          tone={STATUS_TONES[status]}
          title={t(`requests.status.${status}`)}
        />
        <AppText variant="small" color="muted">
          {status === 'open'
            ? t('requests.closesOn', { date: format.date(request.closesOn) })
            : t('requests.madeOn', { date: format.date(request.createdAt) })}
        </AppText>
      </Row>
      <View>
        <AppText variant="cardTitle">{`${dongs} · ${kind}`}</AppText>
        <AppText variant="price" color="link">
          {budget}
        </AppText>
        <AppText variant="small" color="soft">
          {[area, rooms].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Remark text={request.memo} />
    </>
  );
};

export default RequestSummary;
