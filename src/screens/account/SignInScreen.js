import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  passwordResetForm,
  signInForm,
  signUpForm,
} from '../../../domain/account';
import {
  AppText,
  Body,
  Button,
  Form,
  Screen,
  SubmitButton,
  TextField,
} from '../../components';
import { useForm, useUser } from '../../hooks';
import { resetPassword, signIn, signUp } from '../../services/account';
import { answerSignInPrompt } from '../../stores/session';
import PasswordField from './PasswordField';

// The three ways in share one screen, so each ends by returning to what asked for it.
const WAYS = {
  signIn: { schema: signInForm, send: signIn, others: ['signUp', 'reset'] },
  signUp: { schema: signUpForm, send: signUp, others: ['signIn'] },
  reset: { schema: passwordResetForm, send: resetPassword, others: ['signIn'] },
};

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [way, setWay] = useState('signIn');
  const [lapsedUser] = useState(useUser());
  const { schema, send, others } = WAYS[way];

  const form = useForm({
    schema,
    initialValues: { email: lapsedUser?.email ?? '' },
    onSubmit: async values => {
      await send(values);
      if (navigation.isFocused()) {
        answerSignInPrompt(true);
        navigation.goBack();
      }
    },
  });

  useEffect(() => () => answerSignInPrompt(false), []);

  const switchTo = other => {
    setWay(other);
    form.resetForm({ values: { email: form.values.email } });
  };

  return (
    <Screen title={t(`account.ways.${way}.title`)}>
      <Form form={form}>
        <Body>
          <View>
            <AppText variant="title">
              {t(`account.ways.${way}.headline`)}
            </AppText>
            <AppText color="soft">
              {lapsedUser && way === 'signIn'
                ? t('account.sessionEnded')
                : t(`account.ways.${way}.lead`)}
            </AppText>
          </View>
          {way === 'signUp' && (
            <TextField
              name="displayName"
              label={t('account.displayName')}
              autoComplete="name"
            />
          )}
          <TextField
            name="email"
            label={t('account.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          {way === 'reset' && (
            <TextField
              name="code"
              label={t('account.code')}
              autoComplete="one-time-code"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          <PasswordField
            key={way}
            name="password"
            label={
              way === 'reset' ? t('account.newPassword') : t('account.password')
            }
            isNew={way !== 'signIn'}
            enterKeyHint="go"
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton title={t(`account.ways.${way}.title`)} />
          <View>
            {others.map(other => (
              <Button
                key={other}
                compact
                variant="text"
                title={t(`account.ways.${other}.link`)}
                onPress={() => switchTo(other)}
              />
            ))}
          </View>
        </Body>
      </Form>
    </Screen>
  );
};

export default SignInScreen;
