import type { Condition } from '@fragrant-path/knowledge/schemas/condition';
import type { ReactElement } from 'react';
import { Banner } from '../base/Banner';
import { TextList } from '../base/TextList';

export function DoctorAdvice({
  seeDoctor,
  medicineNote,
}: Pick<Condition, 'seeDoctor' | 'medicineNote'>): ReactElement {
  return (
    <>
      <Banner icon="shield" title="When to see a doctor">
        <TextList items={seeDoctor} variant="caption" />
      </Banner>
      {medicineNote !== undefined && (
        <Banner tone="info" title="Keep taking your medicine" message={medicineNote} />
      )}
    </>
  );
}
