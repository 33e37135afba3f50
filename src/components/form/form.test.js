import { screen, userEvent } from '@testing-library/react-native';
import { object } from 'yup';
import { AreaField, Form, MoneyField, StepperField, SubmitButton } from '..';
import {
  areaField,
  priceField,
  REQUIRED,
  wholeField,
} from '../../../domain/fields';
import { useForm } from '../../hooks';
import { api } from '../../services/api';
import { refusal } from '../../testing/answerCalls';
import { renderScreen } from '../../testing/renderScreen';

const schema = object({
  priceKrw: priceField().required(REQUIRED),
  areaM2: areaField(),
  rooms: wholeField(1, 9),
});

const HomeForm = () => {
  const form = useForm({
    schema,
    initialValues: {},
    onSubmit: values => api.post('/homes', values),
  });
  return (
    <Form form={form}>
      <MoneyField name="priceKrw" label="Price" />
      <AreaField name="areaM2" label="Area" />
      <StepperField
        name="rooms"
        label="Rooms"
        min={1}
        max={9}
        emptyLabel="Any"
      />
      <SubmitButton title="Send" />
    </Form>
  );
};

const routes = { 'POST /homes': {} };
const press = name => userEvent.press(screen.getByRole('button', { name }));
const paste = (label, text) =>
  userEvent.paste(screen.getByLabelText(label), text);

test('money is grouped as it is typed, read back, and raised by its keys', async () => {
  await renderScreen(HomeForm, { language: 'ko' });
  await userEvent.type(screen.getByLabelText('Price'), '50000001', {
    skipBlur: true,
  });
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('50,000,001');
  await press('+1억');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('150,000,001');
  expect(screen.getByText('1억 5,000만 1원')).toBeOnTheScreen();
});

test('what people paste is sent as numbers, and a blank is left out', async () => {
  const { calls } = await renderScreen(HomeForm, { routes });
  await paste('Price', '4억5천');
  await paste('Area', '84.97㎡');
  await press('Increase: Rooms');
  await press('Decrease: Rooms');
  await press('Send');
  expect(calls.at(-1).body).toEqual({ priceKrw: 450_000_000, areaM2: 84.97 });
});

test('an unclear amount stays as typed, with the reason, and is not sent', async () => {
  const { calls } = await renderScreen(HomeForm, { routes });
  await paste('Price', '5천');
  await press('Send');
  expect(screen.getByText(/The amount is unclear/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('5천');
  expect(calls.map(call => call.route)).not.toContain('POST /homes');
});

test("the server's objection stands under its field until the value changes", async () => {
  const fields = { priceKrw: 'Too far from the average' };
  await renderScreen(HomeForm, {
    routes: { 'POST /homes': refusal(400, { code: 'invalid_input', fields }) },
  });
  await paste('Price', '45000');
  await press('Send');
  await paste('Area', '84');
  expect(screen.getByText(fields.priceKrw)).toBeOnTheScreen();
  await paste('Price', '450M');
  expect(screen.queryByText(fields.priceKrw)).toBeNull();
});
