import { capitalize } from '@fragrant-path/knowledge/formatting';
import { terms } from '@fragrant-path/knowledge/library/articles';
import type { ReactElement } from 'react';
import { hideTerm } from '../../store/overlayStore';
import { AppText } from '../base/AppText';
import { Panel } from '../base/Card';
import { Sheet } from '../base/Sheet';

export function TermSheet({ termId }: { termId: string }): ReactElement | null {
  const term = terms.findById(termId);
  if (!term) return null;
  return (
    <Sheet title={capitalize(term.name)} onClose={hideTerm}>
      <Panel>
        {term.chineseName !== undefined && (
          <AppText
            variant="bodyStrong"
            color="accent"
          >{`${term.chineseName} ${term.pinyin}`}</AppText>
        )}
        <AppText>{term.definition}</AppText>
      </Panel>
    </Sheet>
  );
}
