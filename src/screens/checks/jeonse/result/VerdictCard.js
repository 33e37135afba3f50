import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ratioText } from '../../../../../domain/jeonse';
import { AppText, Card, Icon, Note, Row } from '../../../../components';
import { radius, space, TONES, useColors } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks';
import { useCheckWords } from '../useCheckWords';
import RatioGauge from './RatioGauge';

const Headline = ({ tone, title, detail, children }) => {
  const { ink, ground, icon } = TONES[tone];
  return (
    <View style={[styles.headline, { backgroundColor: useColors()[ground] }]}>
      <Row wrap spread>
        <Row style={styles.title}>
          <Icon name={icon} size={26} color={ink} />
          <AppText
            role="heading"
            aria-level={2}
            variant="title"
            color={ink}
            style={styles.title}
          >
            {title}
          </AppText>
        </Row>
        {children}
      </Row>
      <AppText color={ink}>{detail}</AppText>
    </View>
  );
};

// A grave finding is set as large as the level, and next to it.
const VerdictCard = ({ result }) => {
  const { t } = useTranslation();
  const { exactWon } = useFormat();
  const { level, margin, findings } = useCheckWords(result);
  const isGrave = finding => finding.tone === 'danger';
  return (
    <Card aria-live="polite" testID="jeonse-verdict">
      <Headline tone={result.risk} title={level} detail={margin}>
        <Row>
          <AppText variant="caption" color={result.risk}>
            {t('jeonse.result.ratio')}
          </AppText>
          <AppText variant="figure" color={result.risk}>
            {ratioText(result.ratio)}
          </AppText>
        </Row>
      </Headline>
      {findings.filter(isGrave).map(finding => (
        <Headline key={finding.title} {...finding} />
      ))}
      <RatioGauge ratio={result.ratio} />
      <AppText variant="caption" color="soft" align="center">
        {t('jeonse.result.source', {
          year: result.assessedYear,
          assessed: exactWon(result.assessedKrw),
          limit: exactWon(result.limitKrw),
        })}
      </AppText>
      {findings
        .filter(finding => !isGrave(finding))
        .map(({ tone, title, detail }) => (
          <Note key={title} tone={tone} title={title}>
            {detail}
          </Note>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  headline: { gap: space.xs, padding: space.md, borderRadius: radius.control },
  title: { flexShrink: 1 },
});

export default VerdictCard;
