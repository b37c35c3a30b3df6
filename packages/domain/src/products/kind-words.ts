import type { ProductKind } from '../schemas/product.ts';

/**
 * Each term is whole words, in lower case and without accents. `_` is a space, and `*` stands for the
 * rest of a word at either end, which German and the Nordic languages need for their compounds.
 */
function terms(list: string): RegExp {
  const patterns = list
    .trim()
    .split(/\s+/)
    .map((term) => `_${term}_`.replace(/^_\*|\*_$/g, '').replace(/_/g, ' '));
  return new RegExp(patterns.join('|'));
}

/** Phrases that name something which the product is not. They are removed before the rest are looked for. */
export const DISTRACTIONS = new RegExp(
  ` (${[
    '(sans|sin|sem|senza|ohne|zonder|no|without) (parfum|perfume|profumo|fragrance|savon|jabon|soap)',
    '(fragrance|perfume|parfum|soap|oil) free',
    '(the )?body shop|bath (and )?body works|the face ?shop|lip smacker',
    'non (food|alimentaire)|open (beauty|products) facts',
    '(face|visage|gesicht|rostro|viso) (and|et|und|y|e) (eyes?|yeux|augen|ojos|occhi|levres|lips)( et levres)?',
  ].join('|')})(?= )`,
  'g',
);

export const MAKE_UP_REMOVER = terms(`
  demaquill* desmaquill* demaquil* struccante *abschmink* make_up_remov* makeup_remov* *entferner
  micel* mizell* miscel* мицел*
`);

export const SHOWER = terms(`
  douche* douch shower* *dusch* ducha doccia* dusj* body_wash bodywash bain bath bano banho bagno* bad
  (schaum|pflege|creme|baby|ol)bad
  prysznic душа
`);

export const SOAP = terms(`
  soap* savon* jabon* sabonete* sabao sapone *seife *zeep *sape *tval mydlo sabun* мыло handwash hand_wash
  (beauty|cream|cleansing)_bar pain_(surgras|dermatologique)
`);

const SHAMPOOS = 'shamp* *shampoo champu* champo* sampuan* sampon* szampon* schampo* sjampo* xampu шампун*';
export const SHAMPOO = terms(SHAMPOOS);

export const NOT_SKINCARE = terms(`
  ${SHAMPOOS}
  hair* cheveu* capil* capelli cabello* cabelo* pelo *haar* harfarge wlosow волос* scalp cuir_chevelu sac
  conditioner acondicionador* condicionador* *spulung demel* coiff* styl(e|er|ing) taming curl* boucles rizos frizz* leave_in
  *dandruff antipel* anticaspa *schuppen* chute keratin* coloration* blond* laque pomade pentear peinar
  fructis elvive elseve elvital elnett dercos gliss pantene tresemme sunsilk syoss ultra_doux olia nutrisse
  kerastase wahre_schatze whole_blends hair_food botanic_therapy beard barbe barba bart(ol|serum)
  got_2_b ogx herbal_essences cire_wax (styling|spiking|matt)_wax hold fijaci* alisador* kopfhaut
  herbal_essence forming_cream twist_(and_)?define blow_dry

  tooth* teeth dent* *zahn* tand* tann(k|b)* *hammas* mouth* *bucal bouche *mundspul* mundwasser oral floss зуб*
  colgate sensodyne listerine parodontax elmex aquafresh

  deo* desodor* *perspirant* *transpirant* *transpirante antiperspir* дезодорант* rexona narta

  mascara foundation* fond_de_teint concealer anti_cernes? lipstick* rouge_a_levres? lippenstift rossetto
  pintalabios labial_mate batom *gloss lipliner liner *eyeliner kajal khol kohl crayon pencil *shadows? fard
  sombras? palett?[ae] blush* bronzer highlighter primer *brows? sourcils lash* cils powder* poudre *puder
  make_up makeup maquill* lip_(colou?r|stain|tint|ink) maybelline gemey rimm?el nyx bb cc
  nail_(polish|varnish|colou?r) vernis_a_ongles paznokci vernis *nagellack neglelakk esmalte dissolvant

  eau_de_(toilette|parfum|cologne|senteur) edt edp cologne colonia body_(spray|mist) bodyspray brume_parfumee
  shav* *shave rasage raser *rasier* afeita* barber* razor* rasoir* *depila* epila* gillette

  sanitis* sanitiz* igienizzante higienizante hydro_?alcool* hidro_?alcohol* desinfe* disinfe* antisepti* repellent moustiques? mosquito*
  laundry lessive *waschmittel detergent dish* vaisselle *spulmittel toilet_(paper|cleaner) papier kleenex mouchoirs
  diapers? couches panales *windeln pants tampons? serviettes condoms? preservati[fv]o?s? lubrica* lubrifi* durex
  tablets? tabletten comprim* gelules antacid ibuprofen* paracetamol syrup sirop supplements? complements?
  textiles? disques coton_tiges medical_mask led brush device tool headbands? cloths
  usp tolnaftate clotrimazole hydrocortisone anti_?fungal antibiotic diclofenac pain_relie*
  medicine nasal eye_(drops|relief) ocular augentropfen intim* essential_oils? huiles?_essentielles? aceite_esencial
`);

/** These decide only where nothing names a kind: "Gel douche parfum vanille" is no perfume. */
export const PROBABLY_NOT_SKINCARE = terms(`
  parfums? perfumes? profumo fragrance roll_on colou?r* foods? aliments? beverages? boissons? dairies laitiers
  snacks? drinks? juice jus wine vino sauce pasta teint matte bar nails? ongles wax cire
`);

export const FACE = terms(`
  face facial* faciale visage *gesicht* viso rostro rosto gezicht* ansi[kg]t* twarzy лица yuz
`);

export const BODY = terms(`
  body* corps corporal* corporel* corpo *korper* cuerpo kropp* ciala тела vucut
  hands? mains? manos maos mani hand(creme|cream|krem|kram|balsam|lotion|pflege)* rak ruce рук el_kremi
  foot feet pieds? pies pes piedi fuss* fot* voet* ног legs jambes vergetures estrias bust[eo]? change nappy stretch_marks? cellulite massage
`);

const WASH = terms(`
  *cleans* cleaner *wash nettoy* lavant* limpia* limpieza limpeza deterg* *reinig* *wasch* rens* moussant*
  foam* scrub* gommage gommant* syndet wipes? lingettes? toallitas toilette
  *tucher temizle* умыван* myc* liniment
`);

const CREAM = terms(`
  *cream* *creme* crema* *krem* *kram крем* moisturi* hydratant* hidratante* idratante *feuchtigkeit*
  anti_?(age|aging|ageing|edad|rides?|wrinkle|arrugas|falten) *tagespflege *nachtpflege
  soin_(de_)?(jour|nuit) emulsion fluide? fluido
`);

/** The first that matches decides, so "SPF 30 lip balm" is for lips and "eye serum" is for eyes. */
export const KIND_WORDS: readonly (readonly [ProductKind, RegExp])[] = [
  [
    'lip',
    terms(
      'lips? lipbalm lipcare *levres? *lippen* labia* labios labbra leppe* губ chapstick labello carmex blistex',
    ),
  ],
  ['body', terms('after_?sun apres_(soleil|solaires?) doposole self_tan* autobronz* selbstbraun*')],
  [
    'sunscreen',
    terms(
      'sunscreens? sunblock suncream suncare sun_(cream|lotion|spray|milk) sun_?protect* solaires? solar* *sonnen(creme|milch|spray|schutz|fluid|lotion|ol)* zonne* solkrem gunes солнц*',
    ),
  ],
  ['mask', terms('mask[as]? masque* *maske* mascarilla* maschera masker maseczka маска')],
  ['cleanser', WASH],
  ['eye care', terms('eyes? yeux *augen* ojos olhos occhi oog* глаз oczy')],
  [
    'toner',
    terms(
      `toners? tonique tonic* tonik тоник gesichtswasser astringent (toning|clarifying)_(solution|lotion|water|mist|pads?)
      lotion_(purifiante|clarifiante|astringente|tonifiante|exfoliante) peel_pads daily_peel liquid_exfoliant exfoliating_(solution|pads?)
      (facial|treatment|power|hydrating|first)_essence facial_spray (face|facial)_mist eau_florale thermal_(spring_)?water
      rose_?water eau_de_(rose|bleuet) hydrolat`,
    ),
  ],
  [
    'serum',
    terms(`
      *serums? siero сыворотка ampoules? ampullen? (face|facial)_oil huile_visage gesichtsol aceite_facial
      rose_?hip_(seed_)?oil peeling_solution
    `),
  ],
  // An exfoliating toner or serum is left on; any other exfoliant is washed off.
  ['cleanser', terms('exfolia* *peeling esfolia*')],
];

/** Brands that make one kind of product. */
export const KIND_BRANDS: typeof KIND_WORDS = [
  ['lip', terms('chapstick labello carmex blistex')],
  ['body', terms('scholl footlogix akileine')],
];

/** `Niacinamide 10% + Zinc 1%`: a name that is only an active and its strength is a serum's. */
export const ACTIVE_AND_STRENGTH =
  /(?:niacinamide|retin(?:ol|al|oid)|acid|arbutin|vitamin c|peptides?|caffeine solution|matrixyl|ascorbyl \w+)[a-z ]{0,12} \d{1,2}(?:[.,]\d)? ?%/i;

/** A day cream can have a sun protection factor too, so this comes after DAY_CREAM. */
export const SUN_FACTOR = terms('spf fps lsf sun soleil anthelios photoderm delial fotoprotector');
export const FACE_CARE = terms('(creme|soin)_de_(jour|nuit) (day|night)_cream tagescreme nachtcreme');
export const DAY_CREAM = terms('day jour *tages* dia giorno dag* moisturi[sz]er');

/** These say what the texture is, but not where it goes. */
export const TEXTURES: readonly (readonly [ProductKind, RegExp])[] = [
  // In French a lait is a body lotion, however moisturising.
  ['body', terms('lait')],
  ['moisturiser', CREAM],
  ['moisturiser', terms('aloe_(vera_)?gel gel_(d_)?aloe (night|nuit)_(gel|balm|baume)')],
  [
    'body',
    terms(
      '*lotion locion locao lait milk leche *milch butter beurre balm baume ointment salve jelly vaselin[ae] monoi huile_(seche|de_beaute) (dry|baby)_oil',
    ),
  ],
];
