import { readLabel } from '@skinscan/domain/ingredients/read-label';
import { compareReadings, type FlagRow, type IngredientRow } from '@skinscan/domain/insights/comparison';
import type { Product } from '@skinscan/domain/schemas/product';
import { prepareProfile } from '@skinscan/domain/scoring/rule-effect';
import { useMemo } from 'react';
import { useProfile } from '@/features/account/context';
import { Callout } from '@/ui/callout';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { signed } from '@/ui/score';
import { ShowMore } from '@/ui/show-more';
import { Text } from '@/ui/text';
import { Cells, Letter, LETTERS, NARROW_SCALE, TableRow } from './table';

const SHOWN_AT_FIRST = 6;
const FLAG_DETAILS = { avoid: 'On your avoid list', preference: 'Your preference', weight: undefined };

export function ComparisonTables({ products }: { products: readonly Product[] }) {
  const profile = useProfile();
  const readings = useMemo(
    () => products.map(({ ingredientsText }) => readLabel(ingredientsText)),
    [products],
  );
  const { flags, shared, differing } = useMemo(
    () => compareReadings(readings, prepareProfile(profile)),
    [readings, profile],
  );
  const penalties = flags.filter(({ kind }) => kind !== 'weight').length;
  const unlisted = products.filter((_, index) => readings[index]!.recognised === 0);

  return (
    <>
      {unlisted.map(({ id, name }) => (
        <Callout
          key={id}
          tone="fair"
          message={`${name} has no ingredients that we can read, so a dash below does not mean that it lacks one.`}
        />
      ))}
      <Section
        title="For your skin"
        aside={
          flags.length > 0 && (
            <Cells
              cells={products.map(({ id }, index) => (
                <Letter key={id} index={index} />
              ))}
            />
          )
        }
      >
        {flags.length === 0 && <Row title="Nothing stands out" />}
        <ShowMore items={flags} atFirst={Math.max(SHOWN_AT_FIRST, penalties)}>
          {(flag) => <FlagLine key={flag.id} flag={flag} />}
        </ShowMore>
      </Section>
      <Ingredients title="Where they differ" rows={differing} none="They list the same ingredients" />
      <Ingredients
        title={products.length === 2 ? 'In both' : 'In all three'}
        rows={shared}
        none="They share no ingredient"
      />
    </>
  );
}

function FlagLine({ flag: { name, kind, cells } }: { flag: FlagRow }) {
  return (
    <TableRow
      name={name}
      detail={FLAG_DETAILS[kind]}
      spoken={cells.map((points, index) => `${LETTERS[index]} ${signed(points ?? 0)}`).join(', ')}
      cells={cells.map((points, index) =>
        points === null ? null : (
          <Text
            key={LETTERS[index]}
            variant="strong"
            colour={points > 0 ? 'good' : 'poor'}
            maxFontSizeMultiplier={NARROW_SCALE}
          >
            {signed(points)}
          </Text>
        ),
      )}
    />
  );
}

const PRESENCE = { listed: 'in', 'may contain': 'may be in' };

function Ingredients({ title, rows, none }: { title: string; rows: readonly IngredientRow[]; none: string }) {
  return (
    <Section title={`${title} (${rows.length})`}>
      {rows.length === 0 && <Row title={none} />}
      <ShowMore items={rows} atFirst={SHOWN_AT_FIRST}>
        {({ id, name, recognised, cells }) => (
          <TableRow
            key={id}
            name={name}
            detail={
              cells.includes('may contain')
                ? '? means “may contain”'
                : recognised
                  ? undefined
                  : 'Not recognised'
            }
            spoken={cells
              .map((cell, index) => `${cell ? PRESENCE[cell] : 'not in'} ${LETTERS[index]}`)
              .join(', ')}
            cells={cells.map(
              (cell, index) =>
                cell && <Letter key={LETTERS[index]} index={index} unsure={cell === 'may contain'} />,
            )}
          />
        )}
      </ShowMore>
    </Section>
  );
}
