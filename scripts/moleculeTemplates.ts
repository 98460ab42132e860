export interface SkeletonTemplate {
  /** `~` matches a bond of any order. */
  smiles: string;
  /** One `x,y` pair per atom in SMILES order, in bond lengths, with y pointing up. */
  coordinates: string;
}

/** Fixed layouts for the ring systems that RDKit draws with crowded or overlapping atoms. */
export const SKELETON_TEMPLATES: Record<string, SkeletonTemplate> = {
  bornane: {
    smiles: 'O~C1CC2CCC1(C)C2(C)C',
    coordinates:
      '1.75,-1.05 1,-0.35 1.5,0.45 0.4,0.8 -0.8,0.4 -1.3,-0.4 -0.2,0 -0.35,-1 0,1.75 -0.8,2.35 0.8,2.35',
  },
  // Contains the pinane skeleton, so it must come before that template.
  copaene: {
    smiles: 'CC1=CCC2C3C1C2(C)CCC3C',
    coordinates:
      '-1.5,1.9 -1.05,1 -1.7,0 -1.05,-1 0,-0.85 -0.55,0 0,0.8 0.8,0.1 1,1.1 1.85,0.3 2.15,-0.65 1.2,-1 1.2,-2',
  },
  cyperane: {
    smiles: 'CC1=C2CC3CCC(C)C2(CC1)C3(C)C',
    coordinates:
      '-2.6,1.25 -1.6,1.3 -0.95,0.5 -0.95,-0.5 0,-0.85 1.15,-1 1.85,0 1.15,1 1.55,1.9 0,0.85 -0.05,1.85 -1.05,2.1 0.3,0 1,0.38 1,-0.38',
  },
  humulane: {
    smiles: 'CC1=CCCC(C)=CCC(C)(C)C=CC1',
    coordinates:
      '-1.2,2.25 -0.55,1.5 -0.8,0.5 -1.73,0 -1.73,-1 -0.87,-1.5 -0.87,-2.5 0,-1 0.87,-1.5 1.73,-1 2.07,-1.94 2.72,-0.83 1.73,0 0.8,0.5 0.55,1.5',
  },
  oxanorbornane: {
    smiles: 'CC12CCC(C)(CC1)O2',
    coordinates: '-2,0 -1,0 -0.5,0.95 0.5,0.95 1,0 2,0 0.5,-0.95 -0.5,-0.95 0,0.25',
  },
  patchoulol: {
    smiles: 'CC1CCC2(O)C(C)(C)C3CCC2(C)C1C3',
    coordinates:
      '-1.4,-2.05 -1,-1.15 -1.75,0 -1,1.15 0.05,0.9 0.05,1.9 1.2,1.2 1.2,2.2 2.15,1.55 2.15,0 1.3,0.28 0.65,-0.3 -0.25,0 -1.05,0 0.05,-0.9 1.2,-1.2',
  },
  pinane: {
    smiles: 'CC1(C)C2C~CCC1C2',
    coordinates: '-2,0.6 -1.2,0 -2,-0.6 -0.5,0.72 0.5,0.85 1.05,0 0.5,-0.85 -0.5,-0.72 0.1,0',
  },
  santalol: {
    smiles: 'OCC(C)=CCCC1(C)C2CC3C(C2)C31C',
    coordinates:
      '5.37,2 4.5,1.5 4.5,0.5 5.37,0 3.63,0 2.77,0.5 1.9,0 1,0.4 1.45,1.3 0,1.25 -1.35,0.6 -1.05,-0.9 -0.2,-0.25 -0.55,0.45 0.5,-0.9 1.1,-1.7',
  },
};
