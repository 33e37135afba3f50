import CalculatorScreen from '../../screens/checks/cost/CalculatorScreen';

export default [
  {
    name: 'Calculator',
    component: CalculatorScreen,
    path: 'calculator',
    parse: { priceKrw: Number, areaM2: Number },
  },
];
