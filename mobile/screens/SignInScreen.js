// Signs in with an e-mail address and a one-time code.
import { Image } from 'expo-image';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '../assets/logo.png';
import { CodeStep } from '../components/auth/CodeStep.js';
import { EmailStep } from '../components/auth/EmailStep.js';
import { Notice } from '../components/ui/Notice.js';
import { Text } from '../components/ui/Text.js';
import { SPACING } from '../constants/design.js';
import { useSessionState } from '../contexts/AppContext.js';
import { signInText } from '../locales/accounts.js';
import { commonText } from '../locales/common.js';

export function SignInScreen() {
  const { wasRevoked } = useSessionState();
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <Image source={logo} alt="" style={styles.logo} />
            <Text role="heading" variant="tabTitle">
              {isCodeSent ? signInText.codeTitle : commonText.appName}
            </Text>
            <Text isSecondary>{isCodeSent ? signInText.codeSentTo(email) : signInText.tagline}</Text>
          </View>
          {wasRevoked && !isCodeSent && <Notice tone="warning" message={signInText.sessionEnded} />}
          {isCodeSent ? (
            <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
          ) : (
            <EmailStep initialEmail={email} onCodeSent={(address) => setStep({ email: address, isCodeSent: true })} />
          )}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    width: '100%',
    maxWidth: 440,
    padding: SPACING.section,
  },
  heading: { gap: SPACING.small, marginBottom: SPACING.small },
  logo: { width: 72, height: 72, marginBottom: SPACING.small },
});
