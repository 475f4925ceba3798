import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '../../components/auth/LegalLinks.js';
import { Button } from '../../components/common/Button.js';
import { Hero } from '../../components/common/Hero.js';
import { IconTile } from '../../components/common/IconTile.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Seal } from '../../components/common/Seal.js';
import { Text } from '../../components/common/Text.js';
import { TextButton } from '../../components/common/TextButton.js';
import { colors, space } from '../../styles/theme.js';

const BENEFITS = [
  { icon: 'create-outline', text: 'Post your job in under a minute' },
  { icon: 'pricetags-outline', text: 'Compare offers from nearby notaries' },
  { icon: 'shield-checkmark-outline', text: 'Pay securely and track every step' },
];

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Column fill style={{ paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <Hero style={[styles.hero, { paddingTop: insets.top }]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.pitch}>
          <Row>
            <Seal size={54} />
            <Text variant="title" color={colors.onDark}>
              Embossa
            </Text>
          </Row>
          <Column gap="md">
            <Text variant="eyebrow" color={colors.gold}>
              Notaries near you
            </Text>
            <Text variant="display" color={colors.onDark} role="heading">
              {'Get it notarized,\n'}
              <Text variant="display" color={colors.gold}>
                wherever you are.
              </Text>
            </Text>
            <Text color={colors.onDarkMuted} style={styles.tagline}>
              At your kitchen table, your bedside or their office.
            </Text>
            {BENEFITS.map(({ icon, text }) => (
              <Row key={icon}>
                <IconTile icon={icon} tone="onDark" />
                <Text variant="strong" color={colors.onDark}>
                  {text}
                </Text>
              </Row>
            ))}
          </Column>
        </ScrollView>
      </Hero>
      <Column gap="sm" style={styles.actions}>
        <Button label="Create account" onPress={() => navigation.navigate('CreateAccount')} />
        <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
        <TextButton label="Browse as guest" onPress={() => navigation.navigate('Tabs')} />
        <LegalLinks text="Embossa gives no legal advice." />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.xl,
    paddingTop: 32,
  },
  hero: { flex: 1, padding: 0, borderRadius: 30, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  tagline: { marginBottom: space.sm },
  actions: { paddingHorizontal: space.xl, paddingTop: space.xl },
});
