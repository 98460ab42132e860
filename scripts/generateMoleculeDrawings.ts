// Writes knowledge/content/molecule-drawings.json from the SMILES in molecules.json.
// The layout is computed here so that the app needs no chemistry library.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { molecules } from '@fragrant-path/knowledge/library/oils';
import type { Molecule } from '@fragrant-path/knowledge/schemas/molecule';
import type {
  Atom,
  Bond,
  BondStyle,
  SkeletalFormula,
} from '@fragrant-path/knowledge/schemas/moleculeDrawing';
import { sumBy } from '@fragrant-path/knowledge/arrays';
import loadRdkit, { type MainModule, type Mol } from '@rdkit/rdkit';
import { SKELETON_TEMPLATES, type SkeletonTemplate } from './moleculeTemplates';

const OUTPUT_PATH = path.join(__dirname, '../knowledge/content/molecule-drawings.json');
const BOND_LENGTH = 30;
const RDKIT_BOND_LENGTH = 1.5;
const MAX_HEIGHT_TO_WIDTH = 1.5;
const HETEROATOM_SYMBOLS: Record<number, string> = { 7: 'N', 8: 'O', 16: 'S' };
const MOLFILE_HEADER_LINE_COUNT = 4;
const MOLFILE_STEREO_STYLES: Record<number, BondStyle> = { 1: 'wedge', 6: 'hash' };

/** The part of RDKit's JSON format that is used here. It omits `z` for carbon. */
interface Structure {
  atoms: { z?: number; impHs?: number }[];
  bonds: { atoms: number[] }[];
  conformers: [{ coords: number[][] }];
  extensions: [{ atomRings?: number[][]; aromaticAtoms?: number[] }];
}

function parseSmiles(rdkit: MainModule, smiles: string): Mol {
  const mol = rdkit.get_mol(smiles);
  if (!mol) throw new Error(`RDKit cannot parse SMILES "${smiles}"`);
  return mol;
}

function parseTemplate(rdkit: MainModule, { smiles, coordinates }: SkeletonTemplate): Mol {
  const points = coordinates.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map((value) => Number(value) * RDKIT_BOND_LENGTH);
    return `${x},${y},`;
  });
  // CXSMILES carries coordinates as |(x,y,z;x,y,z)|.
  return parseSmiles(rdkit, `${smiles} |(${points.join(';')})|`);
}

/** Lays `mol` out on the first template that it contains. Returns false if none matches. */
function applyTemplate(rdkit: MainModule, mol: Mol): boolean {
  const template = Object.values(SKELETON_TEMPLATES)
    .map((candidate) => parseTemplate(rdkit, candidate))
    .find((candidate) => mol.get_substruct_match(candidate) !== '{}');
  if (template) mol.generate_aligned_coords(template, JSON.stringify({ acceptFailure: false }));
  return template !== undefined;
}

function applyAutomaticLayout(mol: Mol): void {
  mol.set_new_coords(true);
  mol.normalize_depiction();
  mol.straighten_depiction(true);
}

function getRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function rotateToLandscape(coords: number[][]): number[][] {
  const heightToWidth = getRange(coords.map(([, y]) => y)) / getRange(coords.map(([x]) => x));
  return heightToWidth > MAX_HEIGHT_TO_WIDTH ? coords.map(([x, y]) => [y, -x]) : coords;
}

function readAtoms({ atoms, conformers }: Structure): Atom[] {
  const coords = rotateToLandscape(conformers[0].coords);
  const scale = BOND_LENGTH / RDKIT_BOND_LENGTH;
  const left = Math.min(...coords.map(([x]) => x));
  const top = Math.max(...coords.map(([, y]) => y));
  return atoms.map(({ z: atomicNumber, impHs: hydrogenCount = 0 }, index) => {
    const x = Math.round((coords[index][0] - left) * scale);
    const y = Math.round((top - coords[index][1]) * scale);
    if (atomicNumber === undefined) return [x, y];
    return [x, y, HETEROATOM_SYMBOLS[atomicNumber] + ['', 'H', 'H2'][hydrogenCount]];
  });
}

function getNeighbours({ bonds }: Structure, atomIndex: number): number[] {
  return bonds
    .filter(({ atoms }) => atoms.includes(atomIndex))
    .flatMap(({ atoms }) => atoms.filter((index) => index !== atomIndex));
}

/** Returns the ring that holds both atoms, preferring an aromatic one. */
function findRing(structure: Structure, start: number, end: number): number[] | undefined {
  const [{ atomRings = [], aromaticAtoms = [] }] = structure.extensions;
  const rings = atomRings.filter((ring) => ring.includes(start) && ring.includes(end));
  return rings.find((ring) => ring.every((index) => aromaticAtoms.includes(index))) ?? rings[0];
}

/** The second line goes inside a ring, or else on the side with more substituents. */
function getDoubleBondStyle(structure: Structure, start: number, end: number): BondStyle {
  const neighbourLists = [start, end].map((index) => getNeighbours(structure, index));
  const isTerminal = neighbourLists.some(({ length }) => length === 1);
  const isBranched = neighbourLists.some(({ length }) => length === 3);
  if (isTerminal && isBranched) return 'double-centred';

  const [{ coords }] = structure.conformers;
  const [startX, startY] = coords[start];
  const [endX, endY] = coords[end];
  const crossProductSum = sumBy(
    findRing(structure, start, end) ?? neighbourLists.flat(),
    (index) => {
      const [x, y] = coords[index];
      return (endX - startX) * (y - startY) - (endY - startY) * (x - startX);
    },
  );
  return crossProductSum > 0 ? 'double-left' : 'double-right';
}

/** Reads the molfile's bond table, because RDKit's JSON has no wedges. */
function readBonds(mol: Mol, structure: Structure, hasWedges: boolean): Bond[] {
  const tableStart = MOLFILE_HEADER_LINE_COUNT + structure.atoms.length;
  const lines = mol.get_molblock().split('\n');
  return lines.slice(tableStart, tableStart + structure.bonds.length).map((line) => {
    const [startNumber, endNumber, order, stereoCode] = line.trim().split(/\s+/).map(Number);
    const [start, end] = [startNumber - 1, endNumber - 1];
    if (order === 2) return [start, end, getDoubleBondStyle(structure, start, end)];
    // A wedge inside a ring is ambiguous without its hydrogen, so only substituents get one.
    const canBeWedged = hasWedges && !findRing(structure, start, end);
    return [start, end, canBeWedged ? (MOLFILE_STEREO_STYLES[stereoCode] ?? 'single') : 'single'];
  });
}

function createDrawing(rdkit: MainModule, { id, smiles }: Molecule): SkeletalFormula {
  const mol = parseSmiles(rdkit, smiles);
  const hasTemplate = applyTemplate(rdkit, mol);
  if (!hasTemplate) applyAutomaticLayout(mol);
  const structure: Structure = JSON.parse(mol.get_json()).molecules[0];
  // Templates flatten bridged rings, so a wedge on one would be ambiguous.
  return { id, atoms: readAtoms(structure), bonds: readBonds(mol, structure, !hasTemplate) };
}

async function writeDrawings(): Promise<void> {
  const rdkit = await loadRdkit();
  const lines = molecules
    .getAll()
    .map((molecule) => JSON.stringify(createDrawing(rdkit, molecule)));
  writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
}

void writeDrawings();
