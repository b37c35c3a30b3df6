import { normaliseName } from './normalise-name.ts';

/**
 * What people call a plant, an animal product or a class of chemicals, and the words that labels use for it.
 * Other plants are found through the table's aliases; these are the ones that people react to most,
 * so that every species and derivative counts. A `-` at either end of a word stands for any letters,
 * and the phrases after a `!` only sound like it.
 */
const LINES = `
Almond | almonds | amande | mandel: amygdalus, prunus dulcis, almond-, mandorle, almendra-
Aloe | aloe vera: aloe
Argan: argania, argan-
Arnica: arnica
Avocado: persea, avocad-
Balsam of Peru | peru balsam: myroxylon
Bee products | bees | bee: beeswax, cera alba, cera flava, honey, mel, propolis, royal jelly, apis, bee venom ! synthetic beeswax, honey suckle
Beeswax: cera alba, cera flava, cire d abeille ! synthetic beeswax, vegan beeswax, beeswax synthetic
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
Fish: piscum, salmon, salmo, cod liver, gadi, gadidae, gadus, caviar, roe, shark, squali, tuna, guanine
Honey: mel, miel
Jojoba: simmondsia
Keratin: keratin
Lavender: lavandula, lavandin
Liquorice | licorice: glycyrrhiza
Latex | rubber: hevea
Milk | dairy: lac, lactis, whey, casein-, lactose, yogurt, colostrum, lactoferrin, lactoperoxidase, lactoglobulin, butyrum, ghee ! milk thistle, coconut milk, nucifera milk, almond milk, oat milk, rice milk, soy milk
Mint: mentha, peppermint, spearmint
Mushrooms | fungi: mushroom, ganoderma, tremella, lentinus, inonotus, cordyceps, agaricus, poria, trametes, albatrellus, fomes, grifola
Mustard: sinapis, brassica juncea, brassica nigra, brassica alba
Oat | oats | oatmeal: avena
Olive | olives: olea, olivate, olivoyl, olivamid-
Palm: elaeis, palmate, kernelate
Peanut | peanuts | groundnut: arachis
PEGs | peg | polyethylene glycol | macrogols: peg, polysorbate, poloxamer, laureth, ceteareth, steareth, ceteth, oleth, trideceth, pareth, beheneth, glycereth, deceth, myreth, sorbeth, gluceth, laneth, coceth, isoceteth, undeceth, alketh
Propolis: propolis
Rice: oryza
Rose | roses: rosa
Rosemary: rosmarinus
Seaweed | algae | kelp: laminaria, fucus, chondrus, macrocystis, undaria, ulva, porphyra, palmaria, ascophyllum, sargassum, ecklonia, gigartina, kappaphycus, corallina, hypnea, chlorella, spirulina, carrageenan, algin, alginate, agar
Sesame: sesamum
Shellfish | crustaceans: chitosan, chitin, ostrea, oyster, conchiolin, krill, euphausia, artemia, shrimp, crab
Shea: butyrospermum, vitellaria, karite
Silk: serica, sericin, fibroin
Snail | snail mucin: snail
Sunflower: helianthus, sunflower-
Tea tree: melaleuca alternifolia
Witch hazel: hamamelis
Yeast: faex, saccharomyces, galactomyces, pichia, candida
Ylang ylang | ylang: cananga
Acrylates | methacrylates: acrylate-, methacrylate-, polyacrylate-, hema
AHAs | aha | alpha hydroxy acids | fruit acids: glycolic acid, lactic acid, mandelic acid, malic acid, tartaric acid, ammonium glycolate
Aluminium | aluminum: alum, alumina, -aluminum, aluminate
Benzoates: benzoate, benzoic acid
Benzophenones: benzophenone
Ceramides | ceramide: ceramide
Clay | clays: kaolin, bentonite, illite, montmorillonite
Colophony | rosin | colophonium | pine resin: rosinate, -abietate, abietic, -abietyl, tall oil
Dyes | colours | colors | colourants | colorants | coal tar dyes: ci 1-, ci 2-, ci 4-, ci 5-, ci 6-, ci 73-, ci 74-, lake, acid red, acid violet, acid blue, acid orange, basic red, basic blue, basic brown, basic yellow, basic violet, hc, -phenylenediamine, aminophenol
EDTA | edetic acid: edetate, hedta
Ethanolamines: -ethanolamine, dea, mea, tea lauryl, tea laureth, tea stearate, tea dodecylbenzenesulfonate, tea cocoyl
Fluoride: -fluoride, monofluorophosphate, olaflur
Fatty alcohols: cetyl alcohol, cetearyl alcohol, stearyl alcohol, behenyl alcohol
Glucosides | alkyl glucosides: glucoside
Hyaluronic acid | hyaluronates | ha: hyaluron-
Microplastics: polyethylene, polypropylene, nylon, polymethyl methacrylate, polystyrene, ptfe ! polyethylene glycol, polypropylene glycol
PFAS: ptfe, perfluoro-, polyperfluoro-
PHAs | pha | polyhydroxy acids: gluconolactone, lactobionic acid, maltobionic acid
Peptides: -peptide
Petroleum | petrochemicals: petrolatum, -paraffin, paraffin-, mineral oil, microcristallina, microcrystalline wax, ozokerite, ceresin
Phthalates: phthalate
Quats | quaternary ammonium compounds: -quaternium, -monium chloride, -monium bromide, -monium methosulfate, benzalkonium, benzethonium ! ammonium chloride
Salicylates | aspirin: salicyl-, salix, homosalate, octisalate, gaultheria
Sulfites | sulphites: -sulfite, -sulphite, sulfur dioxide
Vitamin E | tocopherols: tocopher-, tocotrienol-
Zinc: zinc
`;

export interface Source {
  name: string;
  /** Normalised: what a user may type for it. */
  typed: readonly string[];
  /** Whether a normalised name has it. */
  isIn: (words: string) => boolean;
}

export const sourceFrom = (
  names: readonly string[],
  labelWords: readonly string[],
  lookAlikes = '',
): Source => {
  const typed = names.map(normaliseName);
  const words = [...typed, ...labelWords].map((word) => word.replace(/^-|-$/, '\\w*'));
  const pattern = new RegExp(`(?:^| )(?:${words.join('|')})(?: |$)`);
  const others = lookAlikes && new RegExp(`\\b(?:${lookAlikes.replaceAll(', ', '|')})`, 'g');
  const isIn = (name: string) => pattern.test(name) && (!others || pattern.test(name.replace(others, '')));
  return { name: names[0] ?? '', typed, isIn };
};

export const listSources = (): Source[] =>
  LINES.trim()
    .split('\n')
    .map((line) => {
      const [names = '', labelWords = '', lookAlikes] = line.split(/: | ! /);
      return sourceFrom(names.split(' | '), labelWords.split(', '), lookAlikes);
    });
