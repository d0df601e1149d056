import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { Checkout } from '@/hooks/billing/useCheckout';
import type { Entitlement } from '@/lib/billing';
import { PACK_PRODUCT_IDS, PACK_TIERS, type PackTier } from '@/lib/scan/contract';
import { Banner, Card, Icon, ListRow, NO_VALUE, Tag, Text, TOUCH_TARGET, useColors } from '../ui';

type PackListProps = { entitlement: Entitlement; checkout: Checkout };

function PackRow({ tier, entitlement, checkout }: PackListProps & { tier: PackTier }): ReactElement {
  const { translate } = useLocale();
  const colors = useColors();
  const { status, packTier, nextPackTier } = entitlement;
  const productId = PACK_PRODUCT_IDS[tier];
  const price = checkout.getPrice(productId);
  const isOwned = packTier !== null && (tier === packTier || tier === nextPackTier);
  const canPurchase = price !== undefined && !isOwned && status !== 'locked';
  const changeHint =
    packTier === null || isOwned
      ? undefined
      : translate(tier > packTier ? 'billing.upgradeHint' : 'billing.downgradeHint');
  return (
    <ListRow
      testID={`pack-${tier}`}
      title={translate('billing.packName', { tier })}
      subtitle={changeHint}
      leading={checkout.activeRequest === productId ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
      value={price ?? NO_VALUE}
      valueCaption={translate('billing.perMonth')}
      accessory={
        isOwned ? (
          <View style={styles.ownedMark}>
            <Icon icon={tier === packTier ? Check : Clock} color="textMuted" size={20} />
          </View>
        ) : null
      }
      hasChevron={canPurchase}
      onPress={canPurchase ? () => checkout.purchase(productId) : undefined}
    >
      {isOwned && tier === packTier ? <Tag tone="success" text={translate('billing.currentPack')} /> : null}
      {isOwned && tier !== packTier ? <Tag text={translate('billing.nextPack')} /> : null}
    </ListRow>
  );
}

/** The monthly packs with their prices and terms. Pressing one opens the store's own confirmation. */
export function PackList({ entitlement, checkout }: PackListProps): ReactElement {
  const { translate } = useLocale();
  return (
    <>
      {entitlement.status === 'unlocked' ? null : (
        <Banner
          message={translate(entitlement.status === 'trial' ? 'billing.packDuringTrial' : 'billingResult.needsUnlock')}
        />
      )}
      <Card>
        {PACK_TIERS.map((tier) => (
          <PackRow key={tier} tier={tier} entitlement={entitlement} checkout={checkout} />
        ))}
      </Card>
      <Text variant="caption" color="textMuted">
        {translate('billing.packTerms')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ ownedMark: { width: TOUCH_TARGET, alignItems: 'center' } });
