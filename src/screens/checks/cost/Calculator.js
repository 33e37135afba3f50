import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { purchaseCost } from '../../../../domain/cost/purchaseCost';
import { Body, Form } from '../../../components';
import { space } from '../../../constants/theme';
import CashBar from './CashBar';
import CostResult from './CostResult';
import MainFields from './MainFields';
import MoreFields from './MoreFields';
import { usePurchaseForm } from './usePurchaseForm';

const Calculator = ({ home, rates, children }) => {
  const { form, purchase, wrongField } = usePurchaseForm(home, rates);
  const cost = purchase && purchaseCost(purchase, rates);
  const page = useRef(null);
  const formHeight = useRef(Infinity);
  const [atResult, setAtResult] = useState(false);

  const followScroll = ({
    nativeEvent: { contentOffset, layoutMeasurement },
  }) =>
    setAtResult(
      contentOffset.y + layoutMeasurement.height / 2 > formHeight.current,
    );
  const jump = () => {
    Keyboard.dismiss();
    page.current.scrollTo({
      y: atResult ? 0 : formHeight.current + space.gutter,
    });
  };

  return (
    <Form form={form}>
      <Body
        ref={page}
        onScroll={followScroll}
        scrollEventThrottle={16}
        footer={
          <CashBar
            cost={cost}
            wrongField={wrongField}
            atResult={atResult}
            onJump={jump}
          />
        }
      >
        <View
          style={styles.form}
          onLayout={({ nativeEvent }) => {
            formHeight.current = nativeEvent.layout.height;
          }}
        >
          {children}
          <MainFields purchase={purchase} cost={cost} rates={rates} />
          <MoreFields purchase={purchase} rates={rates} />
        </View>
        {cost && <CostResult purchase={purchase} cost={cost} />}
      </Body>
    </Form>
  );
};

const styles = StyleSheet.create({
  form: { gap: space.lg },
});

export default Calculator;
