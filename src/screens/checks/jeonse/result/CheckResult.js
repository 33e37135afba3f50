import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { inputsOf } from '../../../../../domain/jeonseForm';
import { Body, Card, MenuRow, Note, Section } from '../../../../components';
import { useFormat } from '../../../../hooks';
import { previewJeonseCheck } from '../../../../services/jeonseChecks';
import Bullet from '../Bullet';
import { useCheckWords } from '../useCheckWords';
import BuildingDeals from './BuildingDeals';
import DepositAdvice from './DepositAdvice';
import Refinements from './Refinements';
import ResultActions from './ResultActions';
import VerdictCard from './VerdictCard';
import Workings from './Workings';

const BEFORE_SIGNING = ['register', 'owner', 'taxes', 'clause', 'moveIn'];

const inputsKey = check => JSON.stringify(inputsOf(check));

const CheckResult = ({ result, setResult, onEdit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { home, terms, checkedOn } = useCheckWords(result);
  const scroller = useRef(null);

  // A slow answer is dropped if the inputs have changed since it was asked for.
  const replaceWith = next =>
    setResult(current =>
      inputsKey(current) === inputsKey(result) ? next : current,
    );

  const refine = async changes => {
    replaceWith(await previewJeonseCheck({ ...result, ...changes }));
    scroller.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <Body ref={scroller}>
      <MenuRow
        title={home}
        caption={[result.address, terms, result.id && checkedOn]
          .filter(Boolean)
          .join('\n')}
        trailingIcon="create-outline"
        accessibilityHint={t('jeonse.result.edit')}
        onPress={onEdit}
      />
      <VerdictCard result={result} />
      {/* Made anew, or a closing sheet would hand focus back and scroll the verdict away. */}
      <Refinements key={inputsKey(result)} result={result} refine={refine} />
      <ResultActions result={result} onSaved={replaceWith} onEdit={onEdit} />
      <DepositAdvice result={result} />
      <Workings result={result} />
      <BuildingDeals result={result} />
      <Section icon="checkbox-outline" title={t('jeonse.signing.title')}>
        <Card>
          {BEFORE_SIGNING.map((step, index) => (
            <Bullet key={step} mark={index + 1}>
              {t(`jeonse.signing.step.${step}`)}
            </Bullet>
          ))}
        </Card>
      </Section>
      <Note title={checkedOn}>
        {t('jeonse.result.basis', {
          date: format.date(result.standard.effectiveFrom),
        })}
      </Note>
    </Body>
  );
};

export default CheckResult;
