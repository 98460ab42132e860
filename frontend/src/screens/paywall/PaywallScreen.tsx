import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { conditions } from '@fragrant-path/knowledge/library/conditions';
import { oils } from '@fragrant-path/knowledge/library/oils';
import { useEffect, useState, type ReactElement } from 'react';
import type { SubscriptionPlan } from '../../api/billing';
import { useOffering, usePurchase } from '../../api/queries/billingQueries';
import { useServices } from '../../api/services';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { Icon } from '../../components/base/Icon';
import { Column, Grid, Row } from '../../components/base/Layout';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { FieldError } from '../../components/base/TextField';
import { BrandHeading } from '../../components/domain/BrandHeading';
import { RestoreButton } from '../../components/domain/RestoreButton';
import { Spinner } from '../../components/state/Spinner';
import { grantsAccess } from '../../lib/entitlement';
import { useAppNavigation } from '../../lib/navigation';
import { useEntitlementCacheStore, useIsEntitled } from '../../store/entitlementStore';
import type { ScreenProps } from '../../types/routes';

const RENEWAL_TERMS =
  'The subscription renews automatically until you cancel. To avoid a charge, cancel in your store account at least 24 hours before the trial or period ends. There is one trial per store account.';

function Benefits(): ReactElement {
  const benefits = [
    `All ${oils.getAll().length} oils and blends`,
    `${conditions.getAll().length} conditions, with recipes in drops`,
    `${acupoints.getAll().length} illustrated points, and every article`,
    'All four guidance tools',
  ];
  return (
    <Card>
      {benefits.map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkCircle" />
          <AppText>{benefit}</AppText>
        </Row>
      ))}
    </Card>
  );
}

function PurchaseFooter({
  plan,
  trialDays,
}: {
  plan: SubscriptionPlan;
  trialDays: number | null;
}): ReactElement {
  const purchase = usePurchase();
  const price = `${plan.price} a ${plan.period}`;
  return (
    <>
      {purchase.isError && (
        <FieldError message="The purchase did not go through. Please try again." />
      )}
      {purchase.data === 'pending' && (
        <AppText role="status" variant="captionStrong">
          Your payment is waiting for the store’s approval.
        </AppText>
      )}
      <Button
        label={trialDays ? `Start ${trialDays}-day free trial` : 'Subscribe'}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate(plan.id)}
      />
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
      >{`${trialDays ? `Then ${price}` : price}. Renews until cancelled.`}</AppText>
    </>
  );
}

function OfferScreen(): ReactElement {
  const { billing } = useServices();
  const { openScreen } = useAppNavigation();
  const { data: offering, isLoading, isError, refetch } = useOffering();
  const isUnconfirmed = useEntitlementCacheStore((cache) => grantsAccess(cache.entitlement));
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const selectedPlan =
    offering?.plans.find(({ id }) => id === selectedPlanId) ?? offering?.plans[0];
  return (
    <StackScreen
      title="Subscription"
      footer={
        offering &&
        selectedPlan && <PurchaseFooter plan={selectedPlan} trialDays={offering.trialDays} />
      }
    >
      <ScrollBody>
        {isUnconfirmed && (
          <Banner
            tone="info"
            title="We need to check your subscription"
            message="It could not be confirmed recently. Go online, then choose Restore purchases."
          />
        )}
        <BrandHeading
          title="Unlock everything"
          caption="Safety, everyday complaints and your own notes stay free."
        />
        <Benefits />
        {!billing && (
          <Banner
            title="Purchases are unavailable"
            message="This version of the app cannot reach a store."
          />
        )}
        {isLoading && <Spinner label="Loading plans" />}
        {isError && (
          <Banner
            isAlert
            tone="danger"
            icon="warning"
            title="We couldn’t load the plans"
            message="Check your connection and try again."
          >
            <Button kind="secondary" label="Retry" onPress={refetch} />
          </Banner>
        )}
        <Column gap="md">
          {offering?.plans.map((plan) => (
            <ChoiceCard
              key={plan.id}
              title={`${plan.price} a ${plan.period}`}
              description={plan.title}
              isSelected={plan === selectedPlan}
              onPress={() => setSelectedPlanId(plan.id)}
            />
          ))}
        </Column>
        {billing && <RestoreButton />}
        <AppText variant="caption" color="textSecondary">
          {RENEWAL_TERMS}
        </AppText>
        <Grid>
          <Button
            kind="quiet"
            label="Terms of use"
            onPress={() => openScreen('Legal', { id: 'terms' })}
          />
          <Button
            kind="quiet"
            label="Privacy policy"
            onPress={() => openScreen('Legal', { id: 'privacy' })}
          />
          <Button
            kind="quiet"
            label="Read any oil’s cautions for free"
            onPress={() => openScreen('OilCautions')}
          />
        </Grid>
      </ScrollBody>
    </StackScreen>
  );
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const isEntitled = useIsEntitled();
  const [wasEntitled] = useState(isEntitled);
  // Opened as its own route, the Paywall returns the buyer to the screen that opened it.
  useEffect(() => {
    if (isEntitled && !wasEntitled) navigation.goBack();
  }, [isEntitled, wasEntitled, navigation]);
  if (!isEntitled) return <OfferScreen />;
  return (
    <StackScreen title="Subscription">
      <ScrollBody>
        <BrandHeading
          title="Everything is open"
          caption="You can change or cancel your plan in your store account."
        />
        <Benefits />
        <AppText variant="caption" color="textSecondary">
          {RENEWAL_TERMS}
        </AppText>
      </ScrollBody>
    </StackScreen>
  );
}
