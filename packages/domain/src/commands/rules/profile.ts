import { MAX_AVOID_ENTRIES, LIMITS } from '../../limits.ts';
import type { ProfileAnswers } from '../../schemas/profile.ts';
import type { Refusal } from '../command.ts';
import type { Draft } from '../draft.ts';
import { mergeAnswers } from '../merge.ts';
import { tooMany } from '../refusals.ts';
import { nameKey, nextPosition, tidy } from '../select.ts';
import type { RuleContext, Rules } from './rule.ts';

type Answers = Omit<ProfileAnswers, 'avoidList'>;

const NO_PROFILE: Refusal = { code: 'no_profile', message: 'Take the skin quiz first.' };

/** Scores and analyses are keyed by `updatedAt`, so it moves forward even when the clock does not. */
export function bumpProfileVersion(draft: Draft, now: string) {
  if (!draft.state.profile) return;
  const { avoidList: _, updatedAt, ...answers } = draft.state.profile;
  const next = new Date(Math.max(Date.parse(now), Date.parse(updatedAt) + 1));
  draft.put('profile', { ...answers, id: 'profile', updatedAt: next.toISOString() });
}

function changeProfile(
  { draft, now, merging }: RuleContext,
  changed: Partial<Answers>,
  avoid: readonly string[] = [],
  unavoid: readonly string[] = [],
): Refusal | void {
  const { profile: before, avoided } = draft.state;
  const { skinType, concerns, preferences, pregnancyCaution } = { ...before, ...changed };
  if (!skinType || !concerns || !preferences) return NO_PROFILE;

  const wanted = new Map(avoid.map((entry) => [nameKey(entry), tidy(entry)]));
  const added = [...wanted].filter(([id]) => !avoided[id]);
  const removed = new Set(unavoid.map(nameKey).filter((id) => avoided[id] && !wanted.has(id)));
  const limit = merging ? LIMITS.mergedAvoidEntries : MAX_AVOID_ENTRIES;
  if (added.length > 0 && draft.size('avoided') + added.length - removed.size > limit)
    return tooMany(limit, 'ingredients to avoid');

  const first = nextPosition(Object.values(avoided));
  for (const id of removed) draft.remove('avoided', id);
  added.forEach(([id, entry], index) => draft.put('avoided', { id, entry, position: first + index }));

  const { fragranceFree, alcoholFree, vegan, noEssentialOils } = preferences;
  draft.put('profile', {
    id: 'profile',
    skinType,
    concerns: [...new Set(concerns)],
    preferences: { fragranceFree, alcoholFree, vegan, noEssentialOils },
    ...(pregnancyCaution && { pregnancyCaution }),
    updatedAt: before?.updatedAt ?? now,
  });
  if (before && draft.state.profile !== before) bumpProfileVersion(draft, now);
}

export const profileRules: Rules<'profile' | 'avoid' | 'advice'> = {
  'profile.save'({ answers, before, avoid, unavoid }, context) {
    const { profile } = context.draft.state;
    const merged = profile && before ? mergeAnswers<Answers>(profile, before, answers) : answers;
    return changeProfile(context, merged, avoid, unavoid);
  },
  'profile.setPregnancyCaution': ({ on }, context) => changeProfile(context, { pregnancyCaution: on }),
  'avoid.add': ({ entry }, context) => changeProfile(context, {}, [entry]),
  'avoid.remove': ({ entry }, context) => changeProfile(context, {}, [], [entry]),

  'advice.dismiss'({ adviceId }, { draft }) {
    if (!draft.state.dismissedAdvice[adviceId] && draft.size('dismissedAdvice') >= LIMITS.dismissedAdvice)
      return { code: 'limit', message: 'No more advice can be dismissed.' };
    draft.put('dismissedAdvice', { id: adviceId });
  },
};
