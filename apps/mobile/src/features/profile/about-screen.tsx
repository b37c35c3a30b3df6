import { format } from 'date-fns/format';
import { Linking } from 'react-native';
import { useCatalogue } from '@/features/account/context';
import { Icon } from '@/ui/icon';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { count } from '@/ui/words';

const CREDITS = [
  {
    title: 'Open Beauty Facts',
    detail: 'Product data is the work of its contributors.',
    url: 'https://world.openbeautyfacts.org',
  },
  {
    title: 'Open Database License (ODbL)',
    detail: 'The licence of that data, and of the catalogue built from it.',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  {
    title: 'CC BY-SA 3.0',
    detail: 'The licence of the product photos.',
    url: 'https://creativecommons.org/licenses/by-sa/3.0/',
  },
];

export function AboutScreen() {
  const info = useCatalogue((view) => view.info);
  const onPhone = info
    ? `${count(info.products, info.sample ? 'made-up sample' : 'product')}, as of ${format(info.builtAt, 'd MMMM yyyy')}. It updates by itself.`
    : 'Not downloaded yet. Until it is, scans need a connection.';
  return (
    <Screen title="About">
      <Section title="Scores">
        <Row
          title="A score is a fit, not a grade"
          detail="Every product starts at 70. Ingredients add or take points for your skin type and concerns. A broken preference costs 20, and anything on your avoid list 30."
        />
        <Row
          title="What it cannot know"
          detail="Labels give an order but seldom amounts, and formulas change. If you have an allergy, check the pack too. Nothing here is medical advice."
        />
      </Section>
      <Section title="Catalogue">
        <Row title="On this phone" detail={onPhone} />
        {CREDITS.map(({ url, ...credit }) => (
          <Row
            key={url}
            role="link"
            {...credit}
            trailing={<Icon name="open-in-new" colour="muted" />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </Section>
    </Screen>
  );
}
