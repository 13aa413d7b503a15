import { sampleScript } from '../../test/support/samples';
import { currencyWarning } from './details';

test('another currency warns of what it does to amounts already entered', () => {
  const { shop } = sampleScript();
  expect(currencyWarning(shop, 'USD')).toBeNull();
  expect(currencyWarning(shop, 'JPY')).toContain('$12.50 becomes ¥1,250');
});
