import { wordSet } from './normalise-name.ts';

/**
 * Words of real ingredient names that the table lacks, and that are a letter or two from a word that it has.
 * They are never repaired. The test of repairs on the EU's inventory names any word that is missing here.
 */
export const LOOK_ALIKES = wordSet(`
  hydroxydecenoic grapeseed piscum oleraceae tartarate arachidonic baicalein bassia betulinic biotite bisulfate caffeic cd cellulase conium cornamide cornamphopropionate
  coumaric cuminol cupric decenal dedm dehydroabietate dicarbamate dichlorohydrate difarnesene dihydromyrcene
  dimethiconyl dimethicones dm eel ethylal farnesal germanium glucarolactone glucuronate glucuronolactone
  glutaminate grapeseedate hayflower hea hexanediyl hydroxycitronellol isopentanal kernelamide laccate
  lactoferricin lignum marrow methylanthranilate nicotinoyl pegmatite pei phosphinate picolinamide
  polydicyclopentadiene prenyl propanediyl propynol safflowerate salmo schizandra tallol trilaneth uncaria vetiverol
`);
