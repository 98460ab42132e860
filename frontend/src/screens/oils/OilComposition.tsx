import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { ListRow } from '../../components/base/ListRow';
import { CompositionBar, SeriesSwatch } from '../../components/chart/CompositionBar';
import { SourceLinks } from '../../components/domain/SourceLinks';
import { formatPercentRange } from './formatPercentRange';
import { MoleculeSheet } from './MoleculeSheet';

export function OilComposition({ oil }: { oil: Oil }): ReactElement {
  const [openMoleculeId, setOpenMoleculeId] = useState<string>();
  const note =
    oil.kind === 'blend' ? 'Estimated from the main components of its oils.' : oil.compositionNote;
  return (
    <Card title="Components" caption="Tap one to see its molecule">
      <CompositionBar components={oil.components} />
      <Column>
        {oil.components.map((component, index) => (
          <ListRow
            key={component.moleculeId}
            leading={<SeriesSwatch index={index} />}
            title={component.name}
            caption={formatPercentRange(component)}
            onPress={() => setOpenMoleculeId(component.moleculeId)}
          />
        ))}
      </Column>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
      {oil.kind === 'single' && <SourceLinks sourceIds={[oil.compositionSourceId]} />}
      {openMoleculeId !== undefined && (
        <MoleculeSheet moleculeId={openMoleculeId} onClose={() => setOpenMoleculeId(undefined)} />
      )}
    </Card>
  );
}
