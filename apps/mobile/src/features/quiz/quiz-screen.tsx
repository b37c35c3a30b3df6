import { profileEdit } from '@skinscan/domain/commands/edits';
import { CONCERNS, PREFERENCES, SKIN_TYPES } from '@skinscan/domain/choices';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient, useUserState } from '@/features/account/context';
import { useEdit } from '@/features/account/use-edit';
import { AvoidListEditor, useAvoidListInput } from '@/features/avoid/avoid-list-editor';
import { Button } from '@/ui/button';
import { ChoiceRow } from '@/ui/choice';
import { useDiscardGuard } from '@/ui/discard-guard';
import { Inset } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { useUnloadGuard } from '@/ui/unload-guard';
import { CONCERN_OPTIONS, PREFERENCE_OPTIONS, SKIN_TYPE_OPTIONS } from './options';
import { ProfileSummary } from './profile-summary';
import { useAnswers } from './use-answers';

const STEPS = [
  { title: 'What is your skin type?', help: 'Choose the one that fits most days.' },
  { title: 'What would you like help with?', help: 'Choose one or more.' },
  {
    title: 'Any preferences?',
    help: 'Optional. A product that breaks one loses 20 points and gets a warning.',
  },
  {
    title: 'Anything to avoid?',
    help: 'Optional. Add allergies, or whatever has not agreed with you. Each costs a product 30 points.',
  },
  { title: 'Check your answers', help: 'You can change them at any time from Profile.' },
] as const;
const [SKIN_TYPE, CONCERN, PREFERENCE, AVOID, REVIEW] = [0, 1, 2, 3, 4];

export function QuizScreen() {
  const params = useLocalSearchParams<{ step?: string }>();
  const profile = useUserState((state) => state.profile);
  const { signOut } = useClient();
  const edit = useEdit();
  const [isFirst] = useState(profile === null);
  const { answers: draft, isChanged, change } = useAnswers(profile);
  // Opened from a row of Profile, the quiz is that one step, with its own Save.
  const onlyStep =
    !isFirst && params.step
      ? [SKIN_TYPE, CONCERN, PREFERENCE, AVOID].find((step) => step === Number(params.step))
      : undefined;
  const [step, setStep] = useState(onlyStep ?? SKIN_TYPE);
  // An answer opened from the review leads back to it, not through every later step.
  const [isRevising, setRevising] = useState(false);
  const [saved, setSaved] = useState(false);
  const avoidInput = useAvoidListInput(draft.avoidList, (avoidList) => change({ avoidList }));
  const hasInput = isChanged || avoidInput.typed !== '';
  const { question, allowLeaving } = useDiscardGuard(profile !== null && hasInput);
  // Without a profile there is no other screen to leave for, but a reload would still lose the answers.
  useUnloadGuard(profile === null && hasInput);

  // Home is guarded by the profile, so it can be opened only once the layout has seen it.
  useEffect(() => {
    if (!saved) return;
    if (onlyStep === undefined) router.dismissTo('/');
    else goBack();
  }, [saved, onlyStep]);

  const { skinType, concerns, preferences } = draft;
  const isLast = step === REVIEW || onlyStep !== undefined;
  const answered = step === SKIN_TYPE ? skinType !== undefined : concerns.length > 0;

  async function next() {
    // An allergen that is typed but not yet added must not be dropped.
    const avoidList = step === AVOID ? avoidInput.addTyped() : draft.avoidList;
    if (!avoidList || !skinType) return;
    if (!isLast) return setStep(isRevising ? REVIEW : step + 1);
    if (!(await edit(profileEdit(profile, { skinType, concerns, preferences, avoidList })))) return;
    allowLeaving();
    setSaved(true);
  }

  function goTo(earlier: number, revising: boolean) {
    setStep(earlier);
    setRevising(revising);
  }

  const canStepBack = step > SKIN_TYPE && onlyStep === undefined;
  return (
    <Screen
      key={step}
      title={onlyStep === undefined ? `Step ${step + 1} of ${STEPS.length}` : 'Your skin'}
      onBack={canStepBack ? () => goTo(step - 1, false) : profile && goBack}
      actions={
        !profile && step === SKIN_TYPE && <Button kind="header" label="Sign out" onPress={() => signOut()} />
      }
      footer={
        <Button kind="main" label={isLast ? 'Save profile' : 'Next'} disabled={!answered} onPress={next} />
      }
    >
      <Inset gap={6} style={styles.question}>
        {onlyStep === undefined && <Progress step={step} />}
        <Text variant="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
          {STEPS[step]?.title}
        </Text>
        <Text colour="muted">{STEPS[step]?.help}</Text>
      </Inset>
      {step === SKIN_TYPE && (
        <View role="radiogroup" aria-label="Skin type">
          {SKIN_TYPES.map((type) => (
            <ChoiceRow
              key={type}
              role="radio"
              {...SKIN_TYPE_OPTIONS[type]}
              checked={type === skinType}
              onPress={() => change({ skinType: type })}
            />
          ))}
        </View>
      )}
      {step === CONCERN &&
        CONCERNS.map((concern) => (
          <ChoiceRow
            key={concern}
            role="checkbox"
            {...CONCERN_OPTIONS[concern]}
            checked={concerns.includes(concern)}
            onPress={() =>
              change({
                concerns: CONCERNS.filter((other) => concerns.includes(other) !== (other === concern)),
              })
            }
          />
        ))}
      {step === PREFERENCE &&
        PREFERENCES.map((key) => (
          <ChoiceRow
            key={key}
            role="switch"
            {...PREFERENCE_OPTIONS[key]}
            checked={preferences[key]}
            onPress={() => change({ preferences: { ...preferences, [key]: !preferences[key] } })}
          />
        ))}
      {step === AVOID && <AvoidListEditor input={avoidInput} />}
      {step === REVIEW && skinType && (
        <ProfileSummary answers={{ ...draft, skinType }} onEdit={(earlier) => goTo(earlier, true)} />
      )}
      {question}
    </Screen>
  );
}

function Progress({ step }: { step: number }) {
  const colours = useColours();
  return (
    <View aria-hidden style={styles.progress}>
      {STEPS.map(({ title }, index) => (
        <View
          key={title}
          style={[styles.segment, { backgroundColor: index <= step ? colours.ink : colours.rule }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { paddingBottom: 16 },
  progress: { flexDirection: 'row', gap: 4, marginBottom: 14 },
  segment: { flex: 1, height: 6 },
});
