import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from '../../hooks';
import { renderScreen } from '../../testing/renderScreen';
import { Form } from '..';
import { DongsField, RegionPicker } from '.';

const region = (code, level, fullName) => ({
  code,
  level,
  fullName,
  name: fullName.split(' ').pop(),
});
const CHILDREN = {
  undefined: [region('1100000000', 'province', '서울특별시')],
  1100000000: [region('1111000000', 'district', '서울특별시 종로구')],
  1111000000: Array.from({ length: 11 }, (_, index) =>
    region(`11110${101 + index}00`, 'dong', `서울특별시 종로구 ${index + 1}가`),
  ),
};
const routes = {
  'GET /regions': ({ params }) => ({ items: CHILDREN[params.parent] }),
};

const press = async (...names) => {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', { name }));
  }
};

const OneRegion = () => {
  const [code, setCode] = useState(null);
  return <RegionPicker anyLevel optional value={code} onChange={setCode} />;
};

const SeveralDongs = () => (
  <Form form={useForm({ initialValues: { codes: [] } })}>
    <DongsField name="codes" label="Dongs" />
  </Form>
);

test('picks a dong, reopens beside it, widens to the province and clears', async () => {
  await renderScreen(OneRegion, { routes });
  await press('Region: Choose a region', '서울특별시', '종로구', '2가');
  await press(
    'Region: 서울특별시 종로구 2가',
    'Change 종로구',
    'All of 서울특별시',
  );
  await press('Remove 서울특별시');
  expect(screen.getByText('Choose a region')).toBeOnTheScreen();
});

test('takes ten dongs and no more', async () => {
  await renderScreen(SeveralDongs, { routes });
  await press(/^Dongs:/, '서울특별시', '종로구');
  await press(...CHILDREN[1111000000].slice(0, 10).map(({ name }) => name));
  expect(screen.getByRole('button', { name: '11가' })).toBeDisabled();
  await press('3가', '11가', 'Done (10/10)');
  expect(screen.getByText('종로구 11가')).toBeOnTheScreen();
  expect(screen.queryByText('종로구 3가')).toBeNull();
});

test('says so when no regions are loaded', async () => {
  await renderScreen(OneRegion, { routes: { 'GET /regions': { items: [] } } });
  await press('Region: Choose a region');
  expect(await screen.findByText('No regions yet')).toBeOnTheScreen();
});
