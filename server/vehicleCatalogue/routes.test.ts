import { foldText } from '@baytill/domain';
import { apiClient, newTestShop, withBackend } from '../../test/support/testBackend';

const backend = withBackend();

test('lists makes and models as people write them, each once', async () => {
  const { call } = await apiClient(backend, (await newTestShop(backend)).staff.advisor.email);
  const makes = (await call('/catalogue/makes')).body;
  expect(makes).toEqual(expect.arrayContaining(['BMW', 'Kia', 'Land Rover', 'Mercedes-Benz', 'Perodua', 'Toyota']));

  const models = (await call('/catalogue/models?make=toyota')).body;
  expect(models).toEqual(expect.arrayContaining(['4Runner', 'Corolla', 'Hilux', 'RAV4']));
  expect(new Set(models.map(foldText)).size).toBe(models.length);

  expect((await call('/catalogue/models?make=Škoda')).body).toContain('Octavia');
  expect((await call('/catalogue/models?make=Homebuilt%20Special')).body).toEqual([]);
  expect((await call('/catalogue/models')).status).toBe(400);
});
