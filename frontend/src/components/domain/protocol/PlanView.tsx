import { formatOilPrecautions, formatSlug } from '@fragrant-path/knowledge/formatting';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { MIN_AGE_YEARS } from '@fragrant-path/knowledge/recipes/limits';
import { describeUnsuitableGroups } from '@fragrant-path/knowledge/recipes/screening';
import type { Plan } from '@fragrant-path/knowledge/schemas/plan';
import type { ReactElement, ReactNode } from 'react';
import { describeRecipient } from '../../../lib/planText';
import type { PersonalPlan } from '../../../types/history';
import { AppText, Heading } from '../../base/AppText';
import { Banner } from '../../base/Banner';
import { Panel } from '../../base/Card';
import { Disclosure } from '../../base/Disclosure';
import { Divider } from '../../base/ItemList';
import { Column } from '../../base/Layout';
import { LabelledValue, TextList } from '../../base/TextList';
import { PlanAcupoints } from './PlanAcupoints';
import { PlanRecipe, type SubstituteHandler } from './PlanRecipe';

interface PlanViewProps {
  personalPlan: PersonalPlan;
  bottlePicker?: ReactNode;
  onSubstitute?: SubstituteHandler;
}

function NoRecipeNotice({ plan }: { plan: Plan }): ReactElement {
  if (plan.profile.ageYears < MIN_AGE_YEARS) {
    return (
      <Banner
        tone="danger"
        icon="prohibited"
        title={`No essential oils under ${MIN_AGE_YEARS} years`}
        message="Please ask a doctor or nurse about a child this young."
      />
    );
  }
  return (
    <Banner
      icon="prohibited"
      title="No oil recipe suits this person"
      message="We found no suitable oil of like nature and action, so use none."
    />
  );
}

function PlanSteps({ plan }: { plan: Plan }): ReactElement {
  return (
    <Column gap="sm">
      <Heading level={3}>{`Method: ${formatSlug(plan.method).toLowerCase()}`}</Heading>
      <TextList items={plan.steps} isOrdered />
      <LabelledValue label="How often">{plan.frequency}</LabelledValue>
      <LabelledValue label="For how long">{plan.duration}</LabelledValue>
    </Column>
  );
}

/** Precautions that screening cannot apply, such as allergies. They are shown for locked oils too. */
function OilPrecautions({ plan }: { plan: Plan }): ReactElement {
  const planOils = plan.oils.flatMap(({ oilId }) => singleOils.findById(oilId) ?? []);
  return (
    <Disclosure title="Allergies, medicines and each oil’s precautions">
      <TextList variant="caption" items={planOils.map(formatOilPrecautions)} />
    </Disclosure>
  );
}

export function PlanView({
  personalPlan,
  bottlePicker,
  onSubstitute,
}: PlanViewProps): ReactElement {
  const { plan } = personalPlan;
  return (
    <Column gap="lg">
      <Panel>
        <AppText variant="bodyStrong">{`For ${describeRecipient(personalPlan)}`}</AppText>
        <AppText variant="caption">{describeUnsuitableGroups(plan.unsuitableFor)}</AppText>
      </Panel>
      {personalPlan.warnings && (
        <Banner tone="danger" icon="warning" title="Read this first">
          <TextList variant="caption" items={personalPlan.warnings} />
        </Banner>
      )}
      {plan.oils.length === 0 ? (
        <NoRecipeNotice plan={plan} />
      ) : (
        <>
          {bottlePicker}
          <PlanRecipe plan={plan} onSubstitute={onSubstitute} />
          <Divider />
          <PlanSteps plan={plan} />
          <Divider />
        </>
      )}
      {plan.acupoints.length > 0 && <PlanAcupoints plan={plan} />}
      {plan.leftOut.length > 0 && (
        <Banner tone="danger" icon="prohibited" title="Left out">
          <TextList
            variant="caption"
            items={plan.leftOut.map(({ name, reason }) => `${name}. ${reason}`)}
          />
        </Banner>
      )}
      {plan.cautions.length > 0 && (
        <Banner icon="shield" title="Use it safely">
          <TextList variant="caption" items={plan.cautions} />
        </Banner>
      )}
      {plan.oils.length > 0 && <OilPrecautions plan={plan} />}
    </Column>
  );
}
