const REFUSED = 'refused';

/** The named fields of an edit, apart from those that its phone already showed. */
const changed = (names, after, before) =>
  Object.fromEntries(names.filter((it) => !before || before[it] !== after[it]).map((it) => [it, after[it]]));

/**
 * What a user's data should be after some commands, each taken once, in the order of its first arrival.
 * It is a second, naive reading of the rules on plain arrays, and imports none of the product's code.
 */
export function createOracle() {
  let profile = null;
  let saved = [];
  let steps = [];
  const lists = new Map(['Owned', 'Wishlist', 'Finished'].map((name) => [name.toLowerCase(), name]));
  const [own, copies, notes, ticks, photos] = [new Map(), new Map(), new Map(), new Map(), new Map()];
  const [advice, changes, verdicts] = [new Set(), [], new Map()];

  const shown = (id) => own.get(id) ?? copies.get(id);
  const entry = (listId, productId) => saved.find((it) => it.listId === listId && it.productId === productId);
  const isSaved = (id) => saved.some((it) => it.productId === id);
  const step = (id) => steps.find((it) => it.id === id);
  const routine = (period) =>
    steps
      .filter((it) => it.period === period)
      .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
  const nameTaken = (name, except) => [...lists].some(([id, taken]) => taken === name && id !== except);

  function know(product) {
    if (product.source === 'catalogue' && !copies.has(product.id)) copies.set(product.id, product);
    return shown(product.id) !== undefined;
  }

  function place(listId, productId, savedAt) {
    const target = lists.has(listId) ? listId : 'owned';
    if (!entry(target, productId)) saved.push({ listId: target, productId, savedAt });
  }

  function changeProfile(fields, add = [], remove = []) {
    if (!profile && !fields.skinType) return REFUSED;
    const kept = (profile?.avoidList ?? []).filter((name) => !remove.includes(name));
    profile = { pregnancyCaution: false, ...profile, ...fields, avoidList: [...new Set([...kept, ...add])] };
  }

  const rules = {
    'profile.save': ({ answers, before, avoid, unavoid }) =>
      changeProfile(profile && before ? changed(['skinType'], answers, before) : answers, avoid, unavoid),
    'profile.setPregnancyCaution': ({ on }) => changeProfile({ pregnancyCaution: on }),
    'avoid.add': (edit) => changeProfile({}, [edit.entry]),
    'avoid.remove': (edit) => changeProfile({}, [], [edit.entry]),
    'advice.dismiss': ({ adviceId }) => advice.add(adviceId),

    'product.put'({ productId, draft, before }) {
      const held = own.get(productId);
      own.set(productId, { ...held, ...changed(['name', 'ingredientsText'], draft, held && before) });
    },
    'product.delete'({ productId, fallback }) {
      if (!own.delete(productId) || copies.has(productId)) return;
      if (fallback) return know(fallback);
      saved = saved.filter((it) => it.productId !== productId);
      notes.delete(productId);
    },
    'product.acceptFormula'({ product }) {
      const note = notes.get(product.id);
      if (note?.reaction) note.markedFormula ??= copies.get(product.id)?.ingredientsText;
      copies.set(product.id, product);
    },
    'product.setReaction'({ product, reaction }) {
      if (reaction && !know(product)) return REFUSED;
      const note = notes.get(product.id);
      if (note?.reaction !== reaction)
        notes.set(product.id, { ...note, reaction: reaction ?? undefined, markedFormula: undefined });
    },
    'product.setOpened': ({ productId, opened }) =>
      shown(productId)
        ? notes.set(productId, {
            ...notes.get(productId),
            openedOn: undefined,
            monthsAfterOpening: undefined,
            ...opened,
          })
        : REFUSED,

    'list.create'({ listId, name }) {
      let free = name;
      for (let number = 2; nameTaken(free); number++) free = `${name} (${number})`;
      lists.set(listId, free);
    },
    'list.rename': ({ listId, name }) =>
      lists.has(listId) && !nameTaken(name, listId) ? lists.set(listId, name) : REFUSED,
    'list.delete'({ listId }) {
      lists.delete(listId);
      const moved = saved.filter((it) => it.listId === listId);
      saved = saved.filter((it) => it.listId !== listId);
      for (const it of moved) place('owned', it.productId, it.savedAt);
    },

    'saved.add': ({ listId, product }, at) =>
      entry(listId, product.id) || !know(product) ? REFUSED : place(listId, product.id, at),
    'saved.move'({ productId, from, to }) {
      const moved = entry(from, productId);
      if (!moved || entry(to, productId)) return REFUSED;
      saved = saved.filter((it) => it !== moved);
      place(to, productId, moved.savedAt);
    },
    'saved.remove': ({ listId, productId }) =>
      (saved = saved.filter((it) => it !== entry(listId, productId))),
    'saved.restore'(edit) {
      const { listId, productId, savedAt } = edit.saved;
      if (!entry(lists.has(listId) ? listId : 'owned', productId) && !know(edit.product)) return REFUSED;
      place(listId, productId, savedAt);
      for (const { label, note, days, ...it } of edit.steps)
        if (!step(it.id)) steps.push({ ...it, details: { label, note, days } });
    },

    'step.add'({ stepId, period, product, details }, at) {
      if (!isSaved(product.id)) {
        if (!know(product)) return REFUSED;
        place('owned', product.id, at);
      }
      const position = (routine(period).at(-1)?.position ?? -1) + 1;
      steps.push({ id: stepId, period, productId: product.id, position, details });
    },
    'step.edit': ({ stepId, details }) => (step(stepId) ? (step(stepId).details = details) : REFUSED),
    'step.delete': ({ stepId }) => (steps = steps.filter((it) => it.id !== stepId)),
    'step.reorder'({ period, stepIds }) {
      const order = stepIds.map(step).filter(Boolean);
      routine(period).forEach((it, index) => stepIds.includes(it.id) || order.splice(index, 0, it));
      order.forEach((it, index) => (it.position = index));
    },
    'step.setDays'({ schedules }) {
      for (const { stepId, days } of schedules)
        if (step(stepId)) step(stepId).details = { ...step(stepId).details, days };
    },

    'tick.set'(edit) {
      for (const { stepId, productId } of edit.steps) {
        const key = `${edit.day} ${edit.period} ${stepId} ${productId}`;
        ticks.set(key, edit.done);
      }
    },
    'photo.add': ({ photoId, details }) => photos.set(photoId, details),
    'photo.edit'({ photoId, details, before }) {
      if (!photos.has(photoId)) return REFUSED;
      photos.set(photoId, { ...photos.get(photoId), ...changed(['note', 'rating'], details, before) });
    },
    'photo.delete': ({ photoId }) => photos.delete(photoId),
  };

  function tidyUp() {
    steps = steps.filter((it) => isSaved(it.productId));
    for (const [id, note] of notes) if (!Object.values(note).some(Boolean)) notes.delete(id);
    for (const id of copies.keys()) if (!isSaved(id) && !notes.has(id)) copies.delete(id);
  }

  const members = () =>
    new Map(steps.map((it) => [`${it.period} ${it.productId}`, shown(it.productId).name]));

  return {
    /** Whether each command that has arrived was refused, by its id. */
    verdicts,

    take({ id, at, edit }) {
      if (verdicts.has(id)) return;
      const before = members();
      verdicts.set(id, rules[edit.type](edit, at) === REFUSED);
      tidyUp();
      const after = members();
      for (const [key, name] of before) if (!after.has(key)) changes.push(`${at} left ${key} ${name}`);
      for (const [key, name] of after) if (!before.has(key)) changes.push(`${at} entered ${key} ${name}`);
    },

    expected: () => ({
      profile,
      lists: Object.fromEntries(lists),
      saved: saved.map((it) => `${it.listId} ${it.productId} ${it.savedAt}`).sort(),
      steps: ['morning', 'evening'].flatMap(routine).map(({ details, ...it }) => ({ ...it, ...details })),
      own: labels(own),
      copies: labels(copies),
      notes: Object.fromEntries(notes),
      advice: [...advice].sort(),
      ticks: [...ticks.keys()].filter((key) => ticks.get(key)).sort(),
      photos: Object.fromEntries(photos),
      changes: changes.toSorted(),
    }),
  };
}

const mapValues = (entries, convert) =>
  Object.fromEntries([...entries].map(([id, row]) => [id, convert(row)]));
const labels = (entries) => mapValues(entries, (product) => `${product.name}: ${product.ingredientsText}`);

/** What a phone shows, in the form of the oracle's `expected`. */
export function summarise({ profile, ticks, photos, routineChanges, ...tables }) {
  const { updatedAt: _, ...answers } = profile ?? {};
  const inOrder = (a, b) =>
    b.period.localeCompare(a.period) || a.position - b.position || (a.id < b.id ? -1 : 1);
  return {
    profile: profile && { pregnancyCaution: false, ...answers },
    lists: mapValues(Object.entries(tables.lists), (list) => list.name),
    saved: Object.values(tables.saved)
      .map((it) => `${it.listId} ${it.productId} ${it.savedAt}`)
      .sort(),
    steps: Object.values(tables.steps).sort(inOrder),
    own: labels(Object.entries(tables.ownProducts)),
    copies: labels(Object.entries(tables.copies)),
    notes: mapValues(Object.entries(tables.notes), (note) => ({ ...note, id: undefined })),
    advice: Object.keys(tables.dismissedAdvice).sort(),
    ticks: ticks.map((it) => `${it.day} ${it.period} ${it.stepId} ${it.productId}`).sort(),
    photos: Object.fromEntries(photos.map(({ id, note, rating }) => [id, { note, rating }])),
    changes: routineChanges
      .map((it) => `${it.at} ${it.change} ${it.period} ${it.productId} ${it.productName}`)
      .sort(),
  };
}
