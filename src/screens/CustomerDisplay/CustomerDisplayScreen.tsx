import { Thanks, Welcome } from './components/Greeting';
import { PairForm } from './components/PairForm';
import { SaleInProgress } from './components/SaleInProgress';
import { useMirror } from './hooks/useMirror';

export function CustomerDisplayScreen() {
  const { shopName, sale, unpair } = useMirror();
  if (shopName === undefined) {
    return <PairForm />;
  }
  if (!sale) {
    return <Welcome shopName={shopName} onUnpair={unpair} />;
  }
  return sale.paid ? <Thanks sale={sale} /> : <SaleInProgress shopName={shopName} sale={sale} />;
}
