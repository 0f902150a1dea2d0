import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { selectIsOnline } from '../../store/device';

/** Returns the store's formatted price, or null until the store has answered. */
export function usePrice() {
  const { billing } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [price, setPrice] = useState(null);

  useEffect(() => {
    // Without a price the offer still works: the store's own sheet shows it before payment.
    billing.getPrice().then(setPrice, () => {});
  }, [billing, isOnline]);

  return price;
}
