import AccountScreen from '../../screens/account/AccountScreen';
import PasswordChangeScreen from '../../screens/account/PasswordChangeScreen';
import SignInScreen from '../../screens/account/SignInScreen';

export default [
  { name: 'Account', component: AccountScreen, path: 'account' },
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  {
    name: 'PasswordChange',
    component: PasswordChangeScreen,
    path: 'account/password',
  },
];
