import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Note, useReveal } from '../../../../components';
import Bullet from '../Bullet';

const REASONS = ['officetel', 'newBuild', 'spelling'];
const REASONS_AT_KNOWN_ADDRESS = ['otherArea', 'notHousing'];

const NoPriceCard = ({ otherAreas, scrollIntoView }) => {
  const { t } = useTranslation();
  const reveal = useReveal();
  const frame = useRef(null);
  return (
    <View
      ref={frame}
      role="alert"
      aria-live="polite"
      onLayout={() => scrollIntoView && reveal(frame.current)}
    >
      <Card>
        <AppText variant="cardTitle">
          {t('jeonse.errors.no_assessed_price')}
        </AppText>
        {(otherAreas ? REASONS_AT_KNOWN_ADDRESS : REASONS).map(reason => (
          <Bullet key={reason}>{t(`jeonse.noPrice.reason.${reason}`)}</Bullet>
        ))}
        <Note tone="caution" title={t('jeonse.noPrice.notSafe')}>
          {t('jeonse.noPrice.advice')}
        </Note>
      </Card>
    </View>
  );
};

export default NoPriceCard;
