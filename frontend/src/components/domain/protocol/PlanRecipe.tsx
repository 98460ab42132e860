import { formatCount } from '@fragrant-path/knowledge/formatting';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { findShelfSubstitute } from '@fragrant-path/knowledge/recipes/shelf';
import type { Plan } from '@fragrant-path/knowledge/schemas/plan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeMixing } from '../../../lib/planText';
import { useShelfStore } from '../../../store/shelfStore';
import { radii, spacing } from '../../../theme/tokens';
import { AppText } from '../../base/AppText';
import { Chip, ChipRow } from '../../base/Chip';
import { Gradient } from '../../base/Gradient';
import { Icon } from '../../base/Icon';
import { Column, Row } from '../../base/Layout';
import { Tag } from '../../base/Tag';
import { Touchable } from '../../base/Touchable';
import { useOpenContent } from '../contentLinks';

type PlanOil = Plan['oils'][number];

/** Passing the original oil as `oilId` undoes a substitution. */
export type SubstituteHandler = (originalOilId: string, oilId: string) => void;

function OilLine({ oilId, name, dropCount, reason }: PlanOil): ReactElement {
  const openContent = useOpenContent();
  const isOwned = useShelfStore(({ oilIds }) => oilIds.includes(oilId));
  const label = `${name}, ${formatCount(dropCount, 'drop')}.${isOwned ? ' On your shelf.' : ''} ${reason}`;
  return (
    <Touchable aria-label={label} onPress={() => openContent({ type: 'oil', id: oilId })}>
      <Row gap="md" align="flex-start">
        <Gradient name="soft" style={styles.dropCount}>
          <AppText variant="numeral" color="accent">
            {dropCount}
          </AppText>
          <AppText variant="label">{dropCount === 1 ? 'drop' : 'drops'}</AppText>
        </Gradient>
        <Column isFlexible>
          <Row gap="xs" isWrapping>
            <AppText variant="bodyStrong">{name}</AppText>
            <Icon name="chevronRight" size={14} color="controlOutline" />
            {isOwned && <Tag tone="success" icon="check" label="On your shelf" />}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {reason}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}

function ShelfOffer({
  plan,
  oil,
  onSubstitute,
}: {
  plan: Plan;
  oil: PlanOil;
  onSubstitute: SubstituteHandler;
}): ReactElement | null {
  const ownedOilIds = useShelfStore(({ oilIds }) => oilIds);
  const isUserSubstitute =
    oil.oilId !== oil.originalOilId && !plan.leftOut.some(({ id }) => id === oil.originalOilId);
  const shelfOil = ownedOilIds.includes(oil.oilId)
    ? undefined
    : findShelfSubstitute(plan, oil.originalOilId, ownedOilIds);
  const offeredOil = isUserSubstitute ? singleOils.getById(oil.originalOilId) : shelfOil;
  if (!offeredOil) return null;
  const label = isUserSubstitute
    ? `Go back to ${offeredOil.name}`
    : `Use your ${offeredOil.name} instead`;
  return (
    <ChipRow>
      <Chip
        icon="refresh"
        label={label}
        onPress={() => onSubstitute(oil.originalOilId, offeredOil.id)}
      />
    </ChipRow>
  );
}

export function PlanRecipe({
  plan,
  onSubstitute,
}: {
  plan: Plan;
  onSubstitute?: SubstituteHandler;
}): ReactElement {
  return (
    <Column gap="md">
      {plan.carrierMl !== plan.requestedMl && (
        <AppText variant="captionStrong" color="warning">
          {`Use a ${plan.carrierMl} ml bottle: one drop in ${plan.requestedMl} ml would be too strong.`}
        </AppText>
      )}
      {plan.oils.map((oil) => (
        <Column key={oil.oilId}>
          <OilLine {...oil} />
          {onSubstitute && <ShelfOffer plan={plan} oil={oil} onSubstitute={onSubstitute} />}
        </Column>
      ))}
      <AppText>{describeMixing(plan)}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  dropCount: {
    minWidth: 54,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.iconWell,
  },
});
