import { capitalize } from '@fragrant-path/knowledge/formatting';
import { findRichestOils } from '@fragrant-path/knowledge/library/moleculeSources';
import { molecules } from '@fragrant-path/knowledge/library/oils';
import type { ReactElement } from 'react';
import { Heading } from '../../components/base/AppText';
import { BelowFold } from '../../components/base/BelowFold';
import { Panel } from '../../components/base/Card';
import { Column, Grid } from '../../components/base/Layout';
import { Sheet } from '../../components/base/Sheet';
import { LabelledValue } from '../../components/base/TextList';
import { MoleculeDrawing } from '../../components/chart/MoleculeDrawing';
import { ContentRow } from '../../components/domain/ContentRow';
import { formatPercentRange } from './formatPercentRange';

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

function formatFormula(formula: string): string {
  return formula.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS[Number(digit)]);
}

export function MoleculeSheet({
  moleculeId,
  onClose,
}: {
  moleculeId: string;
  onClose: () => void;
}): ReactElement {
  const molecule = molecules.getById(moleculeId);
  return (
    <Sheet title={molecule.name} onClose={onClose}>
      <Panel>
        <MoleculeDrawing moleculeId={moleculeId} />
      </Panel>
      <Grid>
        <LabelledValue label="Formula">{formatFormula(molecule.formula)}</LabelledValue>
        <LabelledValue label="Weight">{`${molecule.molecularWeight} g/mol`}</LabelledValue>
        <LabelledValue label="Family">{capitalize(molecule.family)}</LabelledValue>
        <LabelledValue label="Odour">
          {capitalize(molecule.odour.join(', ')) || 'Not described in our sources'}
        </LabelledValue>
        <LabelledValue label="ChEMBL">{molecule.chemblId ?? 'No id found'}</LabelledValue>
        <LabelledValue label="PubChem">{`CID ${molecule.pubchemCid}`}</LabelledValue>
      </Grid>
      <BelowFold>
        <Column>
          <Heading level={3}>Oils richest in it</Heading>
          {findRichestOils(moleculeId).map(({ oil, component }) => (
            <ContentRow
              key={oil.id}
              type="oil"
              id={oil.id}
              caption={formatPercentRange(component)}
              onOpen={onClose}
            />
          ))}
        </Column>
      </BelowFold>
    </Sheet>
  );
}
