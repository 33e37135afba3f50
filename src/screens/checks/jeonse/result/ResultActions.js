import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ratioText } from '../../../../../domain/jeonse';
import { Button, Row } from '../../../../components';
import { space } from '../../../../constants/theme';
import { useSave, useStatus, useUser } from '../../../../hooks';
import { saveJeonseCheck } from '../../../../services/jeonseChecks';
import { shareText } from '../../../../utils/shareText';
import { useCheckWords } from '../useCheckWords';
import { useFigures } from './useFigures';

const useSharedText = result => {
  const { t } = useTranslation();
  const words = useCheckWords(result);
  const { workings, largestDeposits } = useFigures(result);
  return [
    `[${t('jeonse.title')}] ${words.home}`,
    useStatus()?.sample && t('common.sampleData'),
    result.address,
    words.terms,
    `${words.level} (${t('jeonse.result.ratio')} ${ratioText(result.ratio)})`,
    ...words.findings.map(({ title, detail }) => `${title}: ${detail}`),
    ...[...workings, ...largestDeposits].map(
      ({ label, value }) => `${label}: ${value}`,
    ),
    words.checkedOn,
  ]
    .filter(Boolean)
    .join('\n');
};

// Once saved, a refined result replaces its record instead of adding another.
const ResultActions = ({ result, onSaved, onEdit }) => {
  const { t } = useTranslation();
  const user = useUser();
  const sharedText = useSharedText(result);
  const [record, setRecord] = useState(result);
  const isMine = check => Boolean(user) && check.userId === user.id;

  const { save, saving, disabled } = useSave(
    async () => {
      const saved = await saveJeonseCheck(result, isMine(record) && record.id);
      setRecord(saved);
      onSaved(saved);
    },
    { done: t('jeonse.save.done') },
  );
  const saveTitle = t(isMine(record) ? 'jeonse.save.again' : 'jeonse.save.new');

  return (
    <View style={styles.actions}>
      <Button
        icon={isMine(result) ? 'checkmark' : 'bookmark'}
        title={isMine(result) ? t('jeonse.save.saved') : saveTitle}
        busy={saving}
        disabled={disabled || isMine(result)}
        onPress={save}
      />
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          title={t('jeonse.result.edit')}
          style={styles.half}
          onPress={onEdit}
        />
        <Button
          compact
          variant="secondary"
          icon="share-outline"
          title={t('jeonse.result.share')}
          style={styles.half}
          onPress={() => shareText(sharedText)}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { gap: space.sm, paddingBottom: space.sm },
  half: { flexGrow: 1, flexBasis: '45%' },
});

export default ResultActions;
