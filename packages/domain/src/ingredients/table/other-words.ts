/**
 * What else people type for a group, a source or an ingredient: other languages, and the shorthand of
 * patch-test reports. Unlike the table's names, one of these is looked for on a label only for whoever typed it,
 * or in a pack's allergy advice.
 */
const LINES = `
Nuts: nüsse, nüssen, nuss, noix, noten, nueces, nuez, noci, nozes, frutos secos, frutta secca, orzechy, nötter, nutts
Tree nuts: schalenfrüchte, schalenfrüchten, frutta a guscio, frutos de cáscara, frutos de casca rija, tree nut oils
Almond: amandes, mandeln, almendra, almendras, mandorla, mandorle, amêndoa, amandel, sweet almond
Hazelnut: noisette, noisettes, haselnuss, haselnüsse, haselnüssen, avellana, avellanas, nocciola, nocciole, hazelnoot
Peanut: arachide, arachides, arachidi, cacahuète, cacahuètes, erdnuss, erdnüsse, erdnüssen, maní, amendoim, pinda, pindas, arachis, peanut butter
Soy: soia, soy protein, soya protein
Gluten: glutine, celiac, coeliac, celiac disease, coeliac disease
Wheat: blé, weizen, trigo, frumento, tarwe, wheat protein, wheat germ
Oat: avoine, hafer, avena, aveia, haver
Sesame: sesam, sésamo, ajonjolí, gergelim
Lupin: lupinen, lupino, lupini, altramuces
Mustard: moutarde, senf, mostaza, senape, mosterd
Coconut: cocco, kokosnuss, kokosnoot
Corn: maïs, maíz, milho
Milk: lait, milch, leche, latte, leite, melk, cow's milk, cow milk, milk protein, cow's milk protein, cmpa, lácteos, produits laitiers
Egg: oeuf, oeufs, ei, eier, eiern, huevo, huevos, uovo, uova, ovo, ovos, egg white, egg yolk
Fish: poisson, poissons, fisch, pescado, pesce, peixe, vis
Shellfish: crustacés, crustáceos, crostacei, mariscos, schalentiere, krebstiere, krebstieren, mollusques, shrimp, prawn, prawns, crab, lobster, molluscs, mollusks
Seafood: fruits de mer, meeresfrüchte, frutti di mare
Bee products: bee stings, produits de la ruche, bienenprodukte
Propolis: bee glue, propoli, propóleo, propóleos
Lanolin: sheep wool, sheep's wool, wool wax alcohols, wollwachsalkohole, wolle, laine, lana
Latex: natural rubber, natural rubber latex, caoutchouc, lattice, kautschuk
Citrus: citrus fruit, citrus fruits, citrus oils, agrumes, agrumi, cítricos, zitrus, zitrusfrüchte
Lemon: citron, zitrone, limón, limone
Lavender: lavande, lavanda, lavendel
Chamomile: camomille, kamille, manzanilla, camomilla, camomila
Tea tree: ti tree, arbre à thé, teebaum, árbol de té
Daisy family: daisy, daisies, sesquiterpene lactones, sesquiterpene lactone, korbblütler, composées, astéracées
Balsam of Peru: bop, myroxylon pereirae, perubalsam, bálsamo del perú, balsamo del perù
Colophony: kolophonium, colofonia
Fragrance allergens: allergens, 26 allergens, eu 26 allergens, fragrance mix 1, fragrance mix 2, fm1, fm2, fm i, fm ii, duftstoffmix
Essential oils: eo, eos, oli essenziali, óleos essenciais, etherische oliën
Drying alcohol: alcool, alkohol, alcol
Isothiazolinones: thiazolinones, cmit/mit, mit/cmit, euxyl k100, methylchloroisothiazolinone/mi
Formaldehyde releasers: formol, formaldehyd, formaldehído, formaldeide, formaldehyde releasing, formaldehyde releasing agents, frp, frps, formaldehydabspalter
Parabens: parabènes, parabeni, parabenen
Sulfates: solfati, sulfaten
Sulfites: sulfitos, solfiti, metabisulfite, metabisulphite, metabisulfites, bisulfite, disulfite
Silicones: siliconi, siliconen
Salicylates: aspirine, aspirina, acetylsalicylic acid, nsaid, nsaids
Acrylates: acrylic, acrylics, meth acrylates
Chemical UV filters: chemical spf, chemical sunscreen filters, filtres chimiques
UV filters: sunscreen, sunscreens
Hair dyes: black henna
Dyes: azo dyes, food dyes, colorantes, farbstoffe
Benzisothiazolinone: bit
Octylisothiazolinone: oit
Benzophenone-3: bp3
HEMA: 2-hema, hydroxyethyl methacrylate, 2-hydroxyethyl methacrylate
Imidazolidinyl Urea: germall 115
Diazolidinyl Urea: germall ii
Methyldibromo Glutaronitrile: euxyl k400
Oakmoss: oakmoss absolute
p-Phenylenediamine: 4-phenylenediamine, 1 4-phenylenediamine
Propylene Glycol: pg
Quaternium-15: quat 15, q15, dowicil, dowicil 200
Toluene-2,5-Diamine: ptd, tda, p-toluenediamine
`;

/** The other words for each meaning. */
export const OTHER_WORDS: ReadonlyMap<string, readonly string[]> = new Map(
  LINES.trim()
    .split('\n')
    .map((line) => {
      const [meaning = '', words = ''] = line.split(': ');
      return [meaning, words.split(', ')];
    }),
);
