import { useDeferredValue, useState, type ReactNode } from 'react';
import { useScoredLabel } from '@/features/product/use-products';
import { SuspectNotice } from '@/features/suspects/suspect-notice';
import { Callout } from '@/ui/callout';
import { Row } from '@/ui/row';
import { bannerTone, ScoreGauge } from '@/ui/score';
import { count } from '@/ui/words';
import { ArithmeticSheet } from './arithmetic-sheet';
import { Flags } from './flags';
import { IngredientList } from './ingredient-list';
import { IngredientSheet } from './ingredient-sheet';

interface Props {
  ingredientsText: string;
  /** Shown in place of the reasons when nothing is recognised. */
  withoutData?: ReactNode;
  /** Between the reasons and the full list. */
  children?: ReactNode;
  end?: ReactNode;
}

/** What an ingredient list means for this user: banners, score, reasons, then every ingredient. */
export function Verdict({ ingredientsText, withoutData, children, end }: Props) {
  const { reading, score } = useScoredLabel(ingredientsText);
  const [open, setOpen] = useState<'arithmetic' | { position: number | undefined } | null>(null);
  const openEntry = (position: number | undefined) => setOpen({ position });
  const entry =
    typeof open === 'object' && reading.entries.find(({ position }) => position === open?.position);
  // The score is painted first; what lies below it follows a frame later.
  const showsRest = useDeferredValue(true, false);
  const recognised = `${score.recognised} of ${count(score.total, 'ingredient')} recognised`;

  return (
    <>
      {score.banners.map((banner) => (
        <Callout
          key={banner.message}
          tone={bannerTone(banner)}
          title={banner.badge}
          message={banner.message}
        />
      ))}
      <ScoreGauge score={score} />
      {showsRest && <SuspectNotice reading={reading} />}
      {score.value === null ? (
        score.total > 0 && <Row title={recognised} />
      ) : (
        <Row title="How this score adds up" detail={recognised} onPress={() => setOpen('arithmetic')} />
      )}
      {showsRest && (
        <>
          <Flags score={score} onOpen={openEntry} />
          {score.value === null && withoutData}
          {children}
          <IngredientList reading={reading} score={score} printed={ingredientsText} onOpen={openEntry} />
          {end}
        </>
      )}
      {open === 'arithmetic' && <ArithmeticSheet score={score} onClose={() => setOpen(null)} />}
      {entry && <IngredientSheet entry={entry} score={score} onClose={() => setOpen(null)} />}
    </>
  );
}
