import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '@/features/account/context';
import { Bars } from '@/ui/bars';
import { Callout } from '@/ui/callout';
import { Tabs } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { GUTTER, useColours } from '@/ui/theme';
import { CredentialsForm, type Mode } from './credentials-form';

const MODES = [
  { value: 'sign up', label: 'I’m new' },
  { value: 'sign in', label: 'I have an account' },
] as const;

const ENDED = {
  expired: 'You were signed out. Sign in again and any changes that were not yet sent will follow.',
  deleted: 'Your account and its data have been deleted.',
};

export function WelcomeScreen() {
  const colours = useColours();
  const ended = useStore(useClient().store, (view) => (view.phase === 'signed out' ? view.ended : undefined));
  const [mode, setMode] = useState<Mode>(ended === 'expired' ? 'sign in' : 'sign up');

  return (
    <Screen onBack={null}>
      <View style={styles.hero}>
        <View style={styles.brand}>
          <Bars paint="bars" colour={colours.ink} style={styles.bars} />
          <View style={[styles.ticket, { backgroundColor: colours.signal }]}>
            <Text variant="heading" colour="onSignal" maxFontSizeMultiplier={1.3}>
              Skinscan
            </Text>
          </View>
        </View>
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.3}
          style={styles.headline}
        >
          Does it suit your skin?
        </Text>
        <Text colour="muted">
          Scan a product in the shop and get a score for your skin, with every reason. It works without a
          signal.
        </Text>
      </View>
      {ended && <Callout tone="neutral" message={ENDED[ended]} />}
      <View style={styles.form}>
        <Tabs options={MODES} value={mode} onChange={setMode} />
        <CredentialsForm mode={mode} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 32, paddingBottom: 16 },
  brand: { flexDirection: 'row', gap: 10, height: 72, marginBottom: 16 },
  bars: { flex: 1 },
  ticket: { justifyContent: 'flex-end', paddingHorizontal: 12, paddingBottom: 8 },
  headline: { fontSize: 40, lineHeight: 44 },
  form: { gap: 16, paddingTop: 8 },
});
