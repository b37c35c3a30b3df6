import { normaliseName } from './normalise-name.ts';

/**
 * What people call a plant, an animal product or a class of chemicals, and the words that labels use for it.
 * Other plants are found through the table's aliases; these are the ones that people react to most,
 * so that every species and derivative counts. A `-` at either end of a word stands for any letters.
 */
const LINES = `
Almond | almonds: amygdalus, almond-, amande
Aloe | aloe vera: aloe
Argan: argania, argan-
Arnica: arnica
Avocado: persea, avocad-
Balsam of Peru | peru balsam: myroxylon
Bee products | bees | bee: beeswax, cera alba, cera flava, honey, mel, propolis, royal jelly, apis
Beeswax: cera alba, cera flava, cire d abeille
Calendula | marigold: calendula
Castor: ricinus, ricinole-
Chamomile | camomile: chamomilla, matricaria, anthemis, chamaemelum
Cinnamon: cinnamomum zeylanicum, cinnamomum cassia, cinnamomum verum
Citrus: citrus, orange peel, lemon, lime, bergamot, grapefruit, mandarin, tangerine
Clove | cloves: eugenia caryophyllus, syzygium aromaticum
Cocoa | cacao: theobroma cacao
Collagen: collagen, procollagen, atelocollagen
Corn | maize: zea mays
Daisy family | compositae | asteraceae | ragweed: chamomilla, matricaria, anthemis, calendula, arnica, achillea, echinacea, tanacetum, chrysanthemum, artemisia, taraxacum, bellis, centaurea, helichrysum, arctium, helianthus
Egg | eggs: ovum, albumen
Eucalyptus: eucalyptus
Honey: mel, miel
Jojoba: simmondsia
Keratin: keratin
Lavender: lavandula, lavandin
Liquorice | licorice: glycyrrhiza
Milk | dairy: lac, lactis, whey, casein-, lactose, yogurt, colostrum, lactoferrin, lactoperoxidase
Mint: mentha, peppermint, spearmint
Oat | oats | oatmeal: avena
Olive | olives: olea, olivate, olivoyl, olivamid-
Palm: elaeis, palmate, kernelate
Peanut | peanuts | groundnut: arachis
PEGs | peg | polyethylene glycol: peg
Propolis: propolis
Rice: oryza
Rose | roses: rosa
Rosemary: rosmarinus
Sesame: sesamum
Shea: butyrospermum, vitellaria, karite
Silk: serica, sericin, fibroin
Snail | snail mucin: snail
Sunflower: helianthus, sunflower-
Tea tree: melaleuca alternifolia
Witch hazel: hamamelis
Ylang ylang | ylang: cananga
Acrylates | methacrylates: acrylate-, methacrylate-, polyacrylate-, hema
Aluminium | aluminum: alum
Benzoates: benzoate, benzoic acid
Benzophenones: benzophenone
Ceramides | ceramide: ceramide
Clay | clays: kaolin, bentonite, illite, montmorillonite
Colophony | rosin: colophonium, rosinate, dihydroabietate, abietate
EDTA: edetate
Fatty alcohols: cetyl alcohol, cetearyl alcohol, stearyl alcohol, behenyl alcohol
Glucosides | alkyl glucosides: glucoside
Hyaluronic acid | hyaluronates: hyaluron-
Peptides: -peptide
Petroleum: petrolatum, paraffin-
Phthalates: phthalate
Salicylates | aspirin: salicyl-, salix
Sulfites | sulphites | sulfite: bisulfite, metabisulfite
Vitamin E | tocopherols: tocopher-, tocotrienol-
Zinc: zinc
`;

export interface Source {
  name: string;
  /** Normalised: what a user may type for it. */
  typed: readonly string[];
  /** Finds it in a normalised name. */
  pattern: RegExp;
}

export const sourceFrom = (names: readonly string[], labelWords: readonly string[]): Source => {
  const typed = names.map(normaliseName);
  const words = [...typed, ...labelWords].map((word) => word.replace(/^-|-$/, '\\w*'));
  return { name: names[0] ?? '', typed, pattern: new RegExp(`(?:^| )(?:${words.join('|')})(?: |$)`) };
};

export const listSources = (): Source[] =>
  LINES.trim()
    .split('\n')
    .map((line) => {
      const [names = '', labelWords = ''] = line.split(': ');
      return sourceFrom(names.split(' | '), labelWords.split(', '));
    });
