import { router } from 'expo-router';
import { useAccount, useProfile } from '@/features/account/context';
import { ProfileSummary } from '@/features/quiz/profile-summary';
import { openSuspects } from '@/features/suspects/links';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { DeleteAccountRow } from './delete-account-row';
import { ExportRow } from './export-row';
import { PregnancyRow } from './pregnancy-row';
import { SignOutRow } from './sign-out-row';

export function ProfileScreen() {
  const { user } = useAccount();
  return (
    <Screen tab title="Profile">
      <Section title="Your skin">
        <ProfileSummary answers={useProfile()} onEdit={(step) => router.push(`/quiz?step=${step}`)} />
        <Row icon="restart" title="Retake the quiz" onPress={() => router.push('/quiz')} />
        <Row icon="magnify" title="Suspects" detail="Find what your skin reacts to" onPress={openSuspects} />
        <PregnancyRow />
      </Section>
      <Section title="Account">
        <Row icon="email-outline" title="Signed in as" detail={user.email} />
        <Row icon="lock-outline" title="Change password" onPress={() => router.push('/password')} />
        <SignOutRow />
      </Section>
      <Section title="Your data">
        <ExportRow />
        <DeleteAccountRow />
      </Section>
      <Section title="Skinscan">
        <Row icon="information-outline" title="About scores and data" onPress={() => router.push('/about')} />
      </Section>
    </Screen>
  );
}
