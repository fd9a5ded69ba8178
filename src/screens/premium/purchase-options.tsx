import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { loadProducts } from '../../actions/premium-actions';
import { useApp } from '../../hooks/use-app';
import { STORE_MESSAGES, useStoreRequests } from '../../hooks/use-store-requests';
import type { Product } from '../../services/purchase-service';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { RadioRow } from '../../ui/radio-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const PERIOD_TEXTS = {
  monthly: { label: 'Monthly', unit: 'a month' },
  yearly: { label: 'Yearly', unit: 'a year' },
};

export function PurchaseOptions(): ReactNode {
  const app = useApp();
  const [products, setProducts] = useState<Product[] | 'loading' | 'storeUnavailable'>('loading');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { isPurchasing, isRestoring, isAwaitingApproval, purchaseProduct, restorePurchases } =
    useStoreRequests();

  useEffect(() => {
    if (products === 'loading') {
      void loadProducts(app).then(setProducts);
    }
  }, [app, products]);

  function renderProducts(): ReactNode {
    if (products === 'loading') {
      return <LoadingCard />;
    }
    if (products === 'storeUnavailable') {
      return (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={STORE_MESSAGES.storeUnavailable}
          action={{ label: 'Try again', onPress: () => setProducts('loading') }}
        />
      );
    }
    const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
    if (!selectedProduct) {
      return (
        <Banner
          tone="accent"
          icon={Info}
          title="Premium can't be bought in this version yet"
          description="Your saved cycles work on every machine of the same type, and “Just this once” times any load for free."
        />
      );
    }
    return (
      <>
        <View role="radiogroup" aria-label="Plan">
          <ListCard>
            {products.map(({ id, period, price }) => (
              <RadioRow
                key={id}
                label={PERIOD_TEXTS[period].label}
                value={`${price} ${PERIOD_TEXTS[period].unit}`}
                isSelected={id === selectedProduct.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ListCard>
        </View>
        <Button
          label={isPurchasing ? 'Waiting for the store…' : 'Buy'}
          variant={isAwaitingApproval ? 'tonal' : 'filled'}
          isBusy={isPurchasing}
          isDisabled={isPurchasing || isRestoring}
          onPress={() => purchaseProduct(selectedProduct.id)}
        />
      </>
    );
  }

  return (
    <>
      {isAwaitingApproval && (
        <Banner
          tone="accent"
          icon={Hourglass}
          title="Your purchase is waiting for approval"
          description="Premium starts as soon as it’s approved."
        />
      )}
      {renderProducts()}
      <Button
        label="Restore purchases"
        variant="text"
        isBusy={isRestoring}
        isDisabled={isPurchasing || isRestoring}
        onPress={restorePurchases}
      />
    </>
  );
}

function LoadingCard(): ReactNode {
  const { colors } = useTheme();
  return (
    <Card>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary" isCentered>
        Loading prices…
      </Text>
    </Card>
  );
}
